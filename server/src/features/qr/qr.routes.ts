import { qrPictureSchema } from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { readPictureForm } from '../../platform/uploads';
import { readPicture } from './pictures.service';

export function qrRoutes(app: Api, deps: Deps): void {
  const schema = { consumes: ['multipart/form-data'], response: { 200: qrPictureSchema } };
  app.post('/qr/pictures', { config: MEMBER, schema }, async (request) => {
    const upload = await readPictureForm(request);
    return readPicture(deps, request.session.userId, upload);
  });
}
