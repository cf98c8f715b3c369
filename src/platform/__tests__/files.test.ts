// These run on the in-memory file system that expo-file-system ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createHash } from 'node:crypto';
import type { Files } from '../../services/ports/files';
import { createPhoneFiles, databaseDirectory } from '../files';
import { runOn } from './fakeReactNative';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TRACK = 'Tracks/2027-05-09_0914.gpx';
const GPX_TYPE = 'application/gpx+xml';

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));

const textsIn = (folder: Directory) => filesIn(folder).map((file) => file.textSync());

async function draftOf(files: Files, ...pieces: string[]) {
  const draft = await files.draft();
  for (const piece of pieces) await draft.append(piece);
  return draft;
}

async function filesWithTrack(text: string) {
  const files = createPhoneFiles();
  await (await draftOf(files, text)).commit(TRACK);
  return files;
}

function offerToPicker(name: string, text: string) {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.xml');
    copy.create({ intermediates: true });
    copy.write(text);
    return { canceled: false, assets: [{ name, uri: copy.uri, lastModified: 0 }] };
  });
}

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  // Its digest ignores the content, unlike a phone's.
  jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function (this: File) {
    return createHash('md5').update(this.bytesSync()).digest('hex');
  });
});

afterEach(() => jest.restoreAllMocks());

describe('a draft', () => {
  it('shows in the app folder only when committed, and then outlives a discard', async () => {
    const draft = await draftOf(createPhoneFiles(), 'Łódź ', '🚲');
    expect(Paths.document.list()).toEqual([]);
    await draft.commit(TRACK);
    await draft.discard();
    expect(new File(Paths.document, TRACK).textSync()).toBe('Łódź 🚲');
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  it('replaces a file when committed, and leaves it alone when discarded', async () => {
    const files = await filesWithTrack('first');
    const [dropped, kept] = [await draftOf(files, 'dropped'), await draftOf(files, 'kept')];
    await dropped.discard();
    expect(textsIn(Paths.document)).toEqual(['first']);
    await kept.commit(TRACK);
    expect(textsIn(Paths.document)).toEqual(['kept']);
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  it('can be empty', async () => {
    const files = createPhoneFiles();
    expect(await files.exists('calories.txt')).toBe(false);
    await (await files.draft()).commit('calories.txt');
    expect(await files.exists('calories.txt')).toBe(true);
  });

  it.each([
    ['ride one', TRACK, 'same'],
    ['ride two', TRACK, 'different'],
    ['a longer ride', TRACK, 'different'],
    ['ride one', 'Tracks/other.gpx', 'missing'],
  ])('of "%s" compares with %s as %s', async (text, path, outcome) => {
    const draft = await draftOf(await filesWithTrack('ride one'), text);
    expect(await draft.compareWith(path)).toBe(outcome);
  });
});

describe('a picked file', () => {
  it('may be of any type, is measured and read in pieces, and is deleted when closed', async () => {
    offerToPicker('route.gpx.xml', 'abcde');
    const picked = (await createPhoneFiles().pick())!;
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
    expect(picked).toMatchObject({ name: 'route.gpx.xml', sizeBytes: 5 });
    const pieces = [await picked.read(3), await picked.read(3), await picked.read(3)];
    expect(pieces.map((bytes) => String.fromCharCode(...bytes))).toEqual(['abc', 'de', '']);
    await picked.close();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  it('is null when the rider cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createPhoneFiles().pick()).toBeNull();
  });
});

it('clears up after a killed import and export at the next launch', async () => {
  const killed = await filesWithTrack('saved');
  offerToPicker('route.gpx', 'half read');
  await killed.pick();
  await draftOf(killed, 'half written');
  createPhoneFiles();
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(textsIn(Paths.document)).toEqual(['saved']);
});

it('shares a file by its URL and type', async () => {
  await createPhoneFiles().share(TRACK, GPX_TYPE);
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}${TRACK}`, { mimeType: GPX_TYPE });
});

describe('saving a copy', () => {
  async function saveTo(pickFolder: () => Promise<Directory>) {
    runOn('android');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(pickFolder);
    return (await filesWithTrack('ride')).saveCopy?.(TRACK, GPX_TYPE);
  }

  it('writes it under its own name in the folder picked on Android', async () => {
    const folder = Paths.cache.createDirectory('Downloads');
    expect(await saveTo(async () => folder)).toBe('saved');
    expect(new File(folder, '2027-05-09_0914.gpx').textSync()).toBe('ride');
  });

  it('tells a cancelled picker from a broken one', async () => {
    const failing = (code: string) => () =>
      Promise.reject(Object.assign(new Error(code), { code }));
    expect(await saveTo(failing('ERR_PICKER_CANCELLED'))).toBe('cancelled');
    await expect(saveTo(failing('ERR_UNEXPECTED'))).rejects.toThrow('ERR_UNEXPECTED');
  });

  it('leaves no stub in the folder when the write fails', async () => {
    const folder = Paths.cache.createDirectory('Downloads');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await expect(saveTo(async () => folder)).rejects.toThrow('No space');
    expect(folder.list()).toEqual([]);
  });

  it('is not offered on iOS, where Files shows the app folder', () => {
    runOn('ios');
    expect(createPhoneFiles().saveCopy).toBeNull();
  });
});

it('keeps the iOS database beside the cache, out of the folder that Files shows', () => {
  runOn('ios');
  expect(databaseDirectory()).toMatch(/^file:\/\/\/mock\/Application%20Support\/?$/);
  runOn('android');
  expect(databaseDirectory()).toBeUndefined();
});
