import { LIMITS, Refusal } from '@ama/contract';
import { File } from 'expo-file-system';

/** A picture as `FormData` takes it. React Native streams the file from its address. */
export async function picturePart(uri: string): Promise<Blob> {
  if (new File(uri).size > LIMITS.imageBytes) throw new Refusal('image_too_large');
  return { uri, name: 'picture.jpg', type: 'image/jpeg' } as unknown as Blob;
}
