/** Thrown by any device service whose write fails for lack of storage space. */
export class DiskFullError extends Error {
  name = 'DiskFullError';
  readonly code = 'disk_full';
}

/**
 * The app's private file storage. A `name` is a relative path such as
 * `accountId/catchId.jpg`; parent directories are created as needed. Persist
 * names, never URIs, because iOS moves the root directory on an app update.
 */
export interface Files {
  /**
   * Moves a temporary file from the camera or resizer to `name`, replacing any
   * file there. Resolves once the file is flushed to disk.
   */
  importFile(temporaryUri: string, name: string): Promise<void>;
  /** Deletes a temporary file that will not be imported. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  writeTextFile(name: string, text: string): Promise<void>;
  /** Returns a URI for an image or the video player, valid until the app exits. */
  getUri(name: string): string;
  hasFile(name: string): Promise<boolean>;
  /** Resolves to the base names of the entries in `directory`; empty if it is missing. */
  listDirectory(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(name: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export const getBaseName = (name: string) =>
  name.slice(name.lastIndexOf('/') + 1);
