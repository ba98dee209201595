export const PHOTO_EDGE_PIXELS = 2000;
export const PHOTO_QUALITY = 0.8;

export type PhotoSource = 'library' | 'camera';

export interface PhotoDimensions {
  width: number;
  height: number;
}

export interface Photos {
  /** Resolves to at most `maxCount` temporary URIs, and to none if the traveller cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Stores a picked photo at `path`, as a JPEG within PHOTO_EDGE_PIXELS and without metadata. */
  importPhoto(uri: string, path: string): Promise<PhotoDimensions>;
}
