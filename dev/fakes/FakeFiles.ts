import type { DownloadRequest, Files } from '../../src/services/files';
import type { FakeNetwork } from './FakeNetwork';
import type { BackingMap } from './FakeStorage';

/** URIs differ between launches, as they do when iOS moves the documents directory. */
export class FakeFiles implements Files {
  private readonly uris = new WeakMap<Blob, string>();

  constructor(
    readonly blobs: BackingMap<Blob>,
    private readonly network: FakeNetwork,
  ) {}

  async downloadFile({ url, path, headers, signal, onProgress }: DownloadRequest): Promise<number> {
    const response = await this.network.fetchResponse(url, { headers, signal });
    const chunks: BlobPart[] = [];
    let receivedBytes = 0;
    const write = (chunk: Uint8Array<ArrayBuffer>) => {
      chunks.push(chunk);
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
    };
    try {
      await response.body?.pipeTo(new WritableStream({ write }), { signal });
    } finally {
      // Like the native library, an interrupted download leaves a partial file.
      await this.blobs.set(path, new Blob(chunks));
    }
    return response.status;
  }

  getUri(path: string): string {
    const blob = this.blobs.get(path) ?? new Blob([]);
    const uri = this.uris.get(blob) ?? URL.createObjectURL(blob);
    this.uris.set(blob, uri);
    return uri;
  }

  getUploadPart(path: string): Blob {
    return this.getBlob(path);
  }

  async getSize(path: string): Promise<number> {
    return this.getBlob(path).size;
  }

  async readPrefix(path: string, byteCount: number): Promise<string> {
    const buffer = await this.getBlob(path).slice(0, byteCount).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(buffer));
  }

  async listFileNames(directory: string): Promise<string[]> {
    return this.listPaths(directory).map(path => path.slice(directory.length + 1));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.blobs.set(destinationPath, this.getBlob(sourcePath));
    await this.blobs.delete(sourcePath);
  }

  /** In the preview, sharing is a download. */
  async sharePdf(path: string, title: string): Promise<void> {
    Object.assign(document.createElement('a'), {
      href: this.getUri(path),
      download: `${title}.pdf`,
    }).click();
  }

  async removePath(path: string): Promise<void> {
    await Promise.all([path, ...this.listPaths(path)].map(key => this.blobs.delete(key)));
  }

  getBlob(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) {
      throw new Error(`No file exists at ${path}.`);
    }
    return blob;
  }

  private listPaths(directory: string): string[] {
    return [...this.blobs.keys()].filter(path => path.startsWith(`${directory}/`));
  }
}
