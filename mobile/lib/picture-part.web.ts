import { LIMITS, Refusal } from '@ama/contract';

export async function picturePart(uri: string): Promise<Blob> {
  const picture = await (await fetch(uri)).blob();
  if (picture.size > LIMITS.imageBytes) throw new Refusal('image_too_large');
  return picture;
}
