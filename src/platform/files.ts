import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileDraft, Files, PickedFile } from '../services/ports/files';

/** Both are in the cache, which the rider never sees. expo-document-picker names the second. */
const DRAFTS_FOLDER = 'Drafts';
const PICKED_FOLDER = 'DocumentPicker';

export function createPhoneFiles(): Files {
  let draftCount = 0;
  sweep(DRAFTS_FOLDER);
  sweep(PICKED_FOLDER);

  return {
    pick,
    async draft() {
      draftCount += 1;
      return createDraft(new File(Paths.cache, DRAFTS_FOLDER, `${draftCount}.tmp`));
    },
    exists: async (path) => inAppFolder(path).exists,
    share: (path, mimeType) => shareAsync(inAppFolder(path).uri, { mimeType }),
    saveCopy: Platform.OS === 'android' ? saveCopy : null,
  };
}

/** expo-sqlite's default is private on Android, but on iOS it is in the folder that Files shows. */
export function databaseDirectory(): string | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const library = Paths.cache.parentDirectory;
  return new Directory(library, 'Application Support').uri;
}

function inAppFolder(path: string): File {
  return new File(Paths.document, path);
}

/** Deletes what a killed import or export left behind. */
function sweep(folderName: string): void {
  try {
    const folder = new Directory(Paths.cache, folderName);
    if (folder.exists) folder.delete();
  } catch {
    // Litter must not stop the app from starting; the next launch tries again.
  }
}

async function pick(): Promise<PickedFile | null> {
  // Systems seldom know the type of a GPX file, so a filter would grey it out.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;

  const copy = new File(picked.uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name: picked.name,
    // Android's picker may not know the size.
    sizeBytes: copy.size,
    read: async (length) => handle.readBytes(length),
    async close() {
      handle.close();
      if (copy.exists) copy.delete();
    },
  };
}

function createDraft(file: File): FileDraft {
  const encoder = new TextEncoder();
  let isCommitted = false;
  file.create({ intermediates: true, overwrite: true });

  return {
    async append(text) {
      // Not `write` with `append`: on iOS that meets a full disk with an Objective-C exception.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(encoder.encode(text));
      } finally {
        handle.close();
      }
    },
    async compareWith(path) {
      const other = inAppFolder(path);
      if (!other.exists) return 'missing';
      // A digest is null when the file cannot be read.
      const digest = other.size === file.size ? other.md5 : null;
      return digest !== null && digest === file.md5 ? 'same' : 'different';
    },
    async commit(path) {
      const target = inAppFolder(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await file.move(target, { overwrite: true });
      isCommitted = true;
    },
    async discard() {
      // After a move, `file` is the committed file.
      if (!isCommitted && file.exists) file.delete();
    },
  };
}

async function saveCopy(path: string, mimeType: string): Promise<'saved' | 'cancelled'> {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';

  const source = inAppFolder(path);
  const bytes = await source.bytes();
  // Android numbers a name that is taken, where `copy` could only fail or overwrite.
  const copy = folder.createFile(source.name, mimeType);
  try {
    copy.write(bytes);
  } catch (error) {
    copy.delete();
    throw error;
  }
  return 'saved';
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
