import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where Expo's modules keep their copies of imported spreadsheets and chosen photos. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export async function clearFileCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const name of PICKER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
