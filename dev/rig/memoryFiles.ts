import type { FileDraft, Files, PickedFile } from '../../src/services/ports/files';

export interface MemoryFiles extends Files {
  /** The app folder, by path. */
  folder: Map<string, string>;
  shared: { path: string; mimeType: string }[];
  /** What the rider will choose in the next picker. */
  offer(name: string, content: string | Uint8Array): void;
  /** Picked copies and drafts that have not been cleaned up. */
  litter: Set<unknown>;
}

export function pickedFileOf(name: string, bytes: Uint8Array, onClose?: () => void): PickedFile {
  let offset = 0;
  return {
    name,
    sizeBytes: bytes.length,
    read: async (length) => bytes.subarray(offset, (offset += length)),
    close: async () => onClose?.(),
  };
}

export function createMemoryFiles(isDiskFull: () => boolean): MemoryFiles {
  const folder = new Map<string, string>();
  const shared: MemoryFiles['shared'] = [];
  const litter = new Set<unknown>();
  const offered: PickedFile[] = [];

  function newDraft(): FileDraft {
    let text = '';
    const draft: FileDraft = {
      async append(more) {
        if (isDiskFull()) throw new Error('No space left on device');
        text += more;
      },
      async compareWith(path) {
        if (!folder.has(path)) return 'missing';
        return folder.get(path) === text ? 'same' : 'different';
      },
      async commit(path) {
        folder.set(path, text);
        litter.delete(draft);
      },
      discard: async () => void litter.delete(draft),
    };
    litter.add(draft);
    return draft;
  }

  return {
    folder,
    shared,
    litter,
    offer(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const file: PickedFile = pickedFileOf(name, bytes, () => litter.delete(file));
      offered.push(file);
    },
    async pick() {
      const file = offered.shift() ?? null;
      if (file) litter.add(file);
      return file;
    },
    draft: async () => newDraft(),
    exists: async (path) => folder.has(path),
    share: async (path, mimeType) => void shared.push({ path, mimeType }),
    saveCopy: null,
  };
}
