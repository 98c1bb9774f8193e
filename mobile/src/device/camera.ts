import { PHOTO_EDGE } from '@home-safety/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { reportError } from './crashReports';

export type PhotoSource = 'camera' | 'library';
export type PickProblem = 'refused' | 'unavailable' | 'notImage' | 'tooLarge';
/** A temporary JPEG of at most `PHOTO_EDGE` a side, or null if the member backed out. */
type Picked = { uri: string } | { problem: PickProblem } | null;

/** Above any phone camera's photo, and below what would exhaust memory while it is resized. */
export const MAX_PICKED_MEGABYTES = 50;

const JPEG_QUALITY = 0.7;

export async function systemWillAskForCamera(): Promise<boolean> {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  return !granted && canAskAgain;
}

export async function pickPhoto(source: PhotoSource): Promise<Picked> {
  let asset: ImagePicker.ImagePickerAsset | undefined;
  try {
    // The system's photo chooser needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return { problem: 'refused' };
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    asset = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  } catch (error) {
    // A browser's chooser can hand over any file, and the library then rejects with this message.
    if (error instanceof Error && error.message.startsWith('Unsupported file type'))
      return { problem: 'notImage' };
    reportError(error);
    return { problem: 'unavailable' };
  }
  return prepared(asset);
}

/** Android may end the app while the camera is open, and then holds the photo until it is asked for. */
export async function photoPickedWhileEnded(): Promise<Picked> {
  const result = await ImagePicker.getPendingResultAsync();
  return prepared(result && 'assets' in result ? result.assets?.[0] : undefined);
}

async function prepared(asset: ImagePicker.ImagePickerAsset | undefined): Promise<Picked> {
  if (!asset) return null;
  if ((asset.fileSize ?? 0) > MAX_PICKED_MEGABYTES * 1_000_000) return { problem: 'tooLarge' };
  return shrunk(asset).then(
    (uri) => ({ uri }),
    () => ({ problem: 'notImage' }),
  );
}

/** Drawing the picture anew also leaves its location behind. */
async function shrunk({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGE)
    context.resize(width > height ? { width: PHOTO_EDGE } : { height: PHOTO_EDGE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}
