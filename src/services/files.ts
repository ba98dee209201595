export interface DownloadRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Paths are relative to the app's documents directory, which moves when iOS updates the app. */
export interface Files {
  /** Writes the response body whatever its status, and resolves to the HTTP status. */
  downloadFile(request: DownloadRequest): Promise<number>;
  getUri(path: string): string;
  /** Returns a value for `FormData.append`. */
  getUploadPart(path: string, mimeType: string): Blob;
  getSize(path: string): Promise<number>;
  /** Returns the first `byteCount` bytes, one character per byte. */
  readPrefix(path: string, byteCount: number): Promise<string>;
  /** Returns no names if `directory` does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Replaces an existing file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Passes a copy named after `title` to an app of the traveller's choice. */
  sharePdf(path: string, title: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  removePath(path: string): Promise<void>;
}
