import type { PhotoDimensions, Photos, PhotoSource } from '../../src/services/photos';
import type { FakeFiles } from './FakeFiles';

export interface PhotoLibrary {
  chooseFiles(source: PhotoSource): Promise<Blob[]>;
  resizeImage(file: Blob): Promise<PhotoDimensions & { jpeg: Blob }>;
}

export class FakePhotos implements Photos {
  /** Yields one photo per pick. The preview replaces it with the browser's file chooser. */
  library: PhotoLibrary = {
    chooseFiles: async () => [new Blob(['photo'])],
    resizeImage: async jpeg => ({ jpeg, width: 2000, height: 1500 }),
  };

  private readonly pickedFiles: Blob[] = [];

  constructor(private readonly files: FakeFiles) {}

  async pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
    const chosenFiles = (await this.library.chooseFiles(source)).slice(0, maxCount);
    this.pickedFiles.push(...chosenFiles);
    return chosenFiles.map(file => String(this.pickedFiles.indexOf(file)));
  }

  async importPhoto(uri: string, path: string): Promise<PhotoDimensions> {
    const { jpeg, ...dimensions } = await this.library.resizeImage(this.pickedFiles[Number(uri)]!);
    await this.files.blobs.set(path, jpeg);
    return dimensions;
  }
}
