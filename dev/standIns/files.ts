import type { FileDraft, Files } from '../../src/services/ports/files';
import { pickedFileOf } from '../rig/memoryFiles';
import type { Simulator } from '../simulator/state';
import { needSpace, openAppFolder } from './storage';

/** The app folder is kept in the browser, sharing downloads, and picking opens a file dialog. */
export function createBrowserFiles(simulator: Simulator): Files {
  return {
    async pick() {
      const file = await askForFile();
      return file && pickedFileOf(file.name, new Uint8Array(await file.arrayBuffer()));
    },
    draft: async () => createDraft(simulator),
    exists: async (path) => (await find(path)) !== undefined,
    async share(path, mimeType) {
      const stored = await find(path);
      if (!stored) throw new Error(`The app folder has no ${path}`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await stored.blob()], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
    saveCopy: null,
  };
}

export function askForFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

function createDraft(simulator: Simulator): FileDraft {
  const parts: string[] = [];
  return {
    async append(text) {
      needSpace(simulator);
      parts.push(text);
    },
    async compareWith(path) {
      const stored = await find(path);
      if (!stored) return 'missing';
      return (await stored.text()) === parts.join('') ? 'same' : 'different';
    },
    commit: async (path) => (await openAppFolder()).put(keyOf(path), new Response(new Blob(parts))),
    discard: async () => undefined,
  };
}

async function find(path: string): Promise<Response | undefined> {
  return (await openAppFolder()).match(keyOf(path));
}

function keyOf(path: string): string {
  return `/${encodeURIComponent(path)}`;
}
