import { qrPictureSchema, Refusal } from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { readPicture } from './pictures.service';

export function qrRoutes(app: Api, deps: Deps): void {
  const schema = { consumes: ['multipart/form-data'], response: { 200: qrPictureSchema } };
  app.post('/qr/pictures', { config: MEMBER, schema }, async (request) => {
    const file = request.isMultipart() && (await request.file());
    if (!file) throw new Refusal('image_unreadable');
    const upload = await file.toBuffer();
    // `toBuffer` can miss a cut that falls on the end of a chunk.
    if (file.file.truncated) throw new Refusal('image_too_large');
    return readPicture(deps, request.session.userId, upload);
  });
}
