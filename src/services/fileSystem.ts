/** Every path is absolute, without a `file://` scheme or percent-encoding. */
export interface FileSystem {
  /** Persistent, and excluded from the operating system's cloud backup. */
  dataDirectory: string;
  /** Holds exports, picked files and captured photos. It is emptied at cold start. */
  temporaryDirectory: string;
  /** Creates missing parents; succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The names of the direct children; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree; succeeds when the path does not exist. */
  deletePath(path: string): Promise<void>;
  /** `targetPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Decodes UTF-8. */
  readText(path: string): Promise<string>;
  /** Encodes UTF-8 and replaces an existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** The URI from which an image view or the text reader loads `path`. */
  getUri(path: string): string;
}
