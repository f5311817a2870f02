import { identityDetailsSchema, isAdult, Refusal } from '@ama/contract';
import type { FastifyRequest } from 'fastify';
import { readImage } from '../../platform/images';
import type { Platform } from '../../platform/platform';
import { readForm, type Form } from '../../platform/uploads';
import type { Submission } from './identity.service';

export const IDENTITY_FORM =
  'A multipart form: `legalName`, `birthDate` (YYYY-MM-DD), and the files `idPhoto` and `selfie`.';

const LONGEST_SIDE_PX = 2000;

/** Drawing it afresh drops the location in its metadata, and anything hidden in the file. */
const toPlainJpeg = (upload: Buffer): Promise<Buffer> =>
  readImage(upload, (image) =>
    image
      .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer(),
  );

export async function readIdentityForm(
  { clock }: Platform,
  request: FastifyRequest,
): Promise<{ submission: Submission; fields: Form['fields'] }> {
  const { fields, files } = await readForm(request);
  const details = identityDetailsSchema.parse(fields);
  if (!isAdult(details.birthDate, clock.now())) throw new Refusal('under_age');
  const idPhoto = files.get('idPhoto');
  const selfie = files.get('selfie');
  if (!idPhoto || !selfie) throw new Refusal('photo_required');
  const photos = { idPhoto: await toPlainJpeg(idPhoto), selfie: await toPlainJpeg(selfie) };
  return { submission: { ...details, ...photos }, fields };
}
