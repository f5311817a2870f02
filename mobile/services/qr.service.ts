import type { QrPicture } from '@ama/contract';
import { api } from '@/lib/api';
import { picturePart } from '@/lib/picture-part';

/** Refuses a picture without a payable code, so that no other text in it can pass for a request. */
export async function readCodeInPicture(uri: string): Promise<string> {
  const form = new FormData();
  form.append('picture', await picturePart(uri));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await api.post<QrPicture>('/qr/pictures', form, { headers })).payload;
}
