import { Refusal } from '@ama/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE_PX = 2000;

/** A local JPEG that is small enough for a weak connection and sharp enough to read an ID from. */
export async function toUploadable(uri: string): Promise<string> {
  try {
    const picture = ImageManipulator.manipulate(uri);
    const { width, height } = await picture.renderAsync();
    const scale = LONGEST_SIDE_PX / Math.max(width, height);
    if (scale < 1) picture.resize({ width: Math.round(width * scale) });
    const rendered = await picture.renderAsync();
    return (await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch {
    throw new Refusal('image_unreadable');
  }
}
