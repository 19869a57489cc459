import { LIMITS } from '@tallyrun/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { keptFiles } from './kept-files';

/** Shrinks a picture to the size that the server keeps, stores it durably, and gives its name. */
export async function keepPhoto(uri: string): Promise<string> {
  const picture = ImageManipulator.manipulate(uri);
  const { width, height } = await picture.renderAsync();
  if (Math.max(width, height) > LIMITS.photoEdge) {
    picture.resize(width > height ? { width: LIMITS.photoEdge } : { height: LIMITS.photoEdge });
  }
  const saved = await (
    await picture.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  keptFiles.releaseUri(uri);
  return keptFiles.keep(saved.uri);
}

export async function pickFromGallery(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}
