import type { PhotoSize } from '../../api/media';
import type { RootState } from '../reducers';
import { selectAccountDirectory } from '../session/selectors';
import { getPhotoFileName, getPhotoPath } from './paths';

/** The path of the first of `sizes` that is on the phone. */
export function selectSavedPhotoPath(
  state: RootState,
  key: string,
  sizes: PhotoSize[],
): string | undefined {
  const fileName = sizes
    .map(size => getPhotoFileName(key, size))
    .find(name => state.photoFiles[name] === 'saved');
  return fileName && getPhotoPath(selectAccountDirectory(state), fileName);
}
