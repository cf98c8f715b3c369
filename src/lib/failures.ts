export interface Wording {
  title: string;
  advice: string;
}

const FREE_UP_SPACE = 'The phone may be out of storage. Free up some space and try again.';
const SEARCH_FAILED = 'Search needs a connection';

const WORDING = {
  'database-unreadable': {
    title: 'Your rides could not be opened',
    advice: `Nothing was deleted. ${FREE_UP_SPACE}`,
  },
  'database-newer': {
    title: 'Update Velotrend to open your rides',
    advice: 'They were saved by a newer version, and have been left untouched.',
  },
  'screen-crashed': {
    title: 'This screen stopped working',
    advice: 'Your rides are safe, and a ride in progress is still being recorded.',
  },
  'not-loaded': { title: 'This could not be loaded', advice: 'Nothing was lost. Try again.' },
  'not-saved': { title: 'The change was not saved', advice: FREE_UP_SPACE },
  'ride-not-written': {
    title: 'The ride is not being saved',
    advice: 'Free up some storage and keep Velotrend open. It catches up as soon as it can.',
  },
  'ride-not-saved': {
    title: 'The ride could not be saved yet',
    advice:
      'It is paused, and nothing is lost while Velotrend stays open. Free up some storage and try again.',
  },
  'settings-not-opened': {
    title: 'Settings could not be opened',
    advice: 'Open them from the home screen instead.',
  },
  'file-unreadable': {
    title: 'File could not be read',
    advice: 'It may be damaged or of another kind. Nothing was added.',
  },
  'file-too-large': {
    title: 'File is too large',
    advice: 'Files over 20 MB cannot be imported.',
  },
  'file-not-exported': { title: 'The file was not exported', advice: FREE_UP_SPACE },
  'calorie-file-not-written': {
    title: 'The calorie text file was not updated',
    advice:
      'Your calories are safe in the app. Free up some storage, and the next save or export writes the file.',
  },
  'not-shared': {
    title: 'The share sheet did not open',
    advice: 'The file is saved. Try sharing it again.',
  },
  'no-points': {
    title: 'No points found',
    advice: 'The file holds no track, route or waypoints.',
  },
  'search-offline': { title: SEARCH_FAILED, advice: 'The phone is offline.' },
  'search-timed-out': { title: SEARCH_FAILED, advice: 'The search server did not answer in time.' },
  'search-refused': {
    title: SEARCH_FAILED,
    advice: 'The search server refused. Try later, or change the server in Options.',
  },
  'search-unavailable': {
    title: SEARCH_FAILED,
    advice: 'The search server gave no usable answer.',
  },
} satisfies Record<string, Wording>;

export type FailureKind = keyof typeof WORDING;

/** A failure that the rider is told about. `detail` replaces the standard advice. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly detail: string | undefined;

  constructor(kind: FailureKind, detail?: string) {
    super(detail ?? kind);
    this.kind = kind;
    this.detail = detail;
  }
}

export function wordingOf(kind: FailureKind, detail?: string): Wording {
  return { title: WORDING[kind].title, advice: detail ?? WORDING[kind].advice };
}

/** Raw errors never reach the rider: what is not a `Failure` is worded as `otherwise`. */
export function explain(error: unknown, otherwise: FailureKind): Wording {
  return error instanceof Failure ? wordingOf(error.kind, error.detail) : wordingOf(otherwise);
}
