/** A private copy of a file that the rider picked. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The next bytes, up to `length`. Empty at the end of the file. */
  read(length: number): Promise<Uint8Array>;
  /** Deletes the copy. */
  close(): Promise<void>;
}

/** A file being written. Nothing shows in the app folder until `commit`. */
export interface FileDraft {
  append(text: string): Promise<void>;
  /** How what was appended compares with the file at `path`. */
  compareWith(path: string): Promise<'missing' | 'same' | 'different'>;
  /** Moves the draft to `path`, replacing any file there. */
  commit(path: string): Promise<void>;
  /** Deletes the draft. Does nothing after `commit`. */
  discard(): Promise<void>;
}

/** The app's own folder. Paths are relative to it, such as `Tracks/2027-05-09_0914.gpx`. */
export interface Files {
  /** Resolves to null if the rider cancels. */
  pick(): Promise<PickedFile | null>;
  draft(): Promise<FileDraft>;
  exists(path: string): Promise<boolean>;
  /** Opens the share sheet. Resolving does not mean that anything was sent. */
  share(path: string, mimeType: string): Promise<void>;
  /** Copies to a folder that the rider picks. Null where the app folder is already visible. */
  saveCopy: ((path: string, mimeType: string) => Promise<'saved' | 'cancelled'>) | null;
}
