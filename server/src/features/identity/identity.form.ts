import { identityDetailsSchema, isAdult, Refusal } from '@ama/contract';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { readImage } from '../../platform/images';
import type { Platform } from '../../platform/platform';
import type { Submission } from './identity.service';

export const IDENTITY_FORM =
  'A multipart form: `legalName`, `birthDate` (YYYY-MM-DD), and the files `idPhoto` and `selfie`.';

const LONGEST_SIDE_PX = 2000;
const MOST_FIELD_BYTES = 4096;

interface Parts {
  fields: Record<string, unknown>;
  photos: Map<string, Buffer>;
}

/** Drawing it afresh drops the location in its metadata, and anything hidden in the file. */
const toPlainJpeg = (upload: Buffer): Promise<Buffer> =>
  readImage(upload, (image) =>
    image
      .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer(),
  );

async function readWhole(part: MultipartFile): Promise<Buffer> {
  const upload = await part.toBuffer();
  // A file that is only just over the limit can be cut short without an error.
  if (part.file.truncated) throw new Refusal('image_too_large');
  return upload;
}

async function readParts(request: FastifyRequest): Promise<Parts> {
  const fields = new Map<string, unknown>();
  const photos = new Map<string, Buffer>();
  try {
    for await (const part of request.parts({ limits: { fieldSize: MOST_FIELD_BYTES } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else photos.set(part.fieldname, await toPlainJpeg(await readWhole(part)));
    }
  } catch (thrown) {
    // The parser reports a broken form with a bare error, which would pass for a fault of ours.
    const isNamed = thrown instanceof Refusal || 'statusCode' in Object(thrown);
    throw isNamed ? thrown : new Refusal('invalid_request');
  }
  return { fields: Object.fromEntries(fields), photos };
}

export async function readIdentityForm(
  { clock }: Platform,
  request: FastifyRequest,
): Promise<{ submission: Submission; fields: Parts['fields'] }> {
  const { fields, photos } = await readParts(request);
  const details = identityDetailsSchema.parse(fields);
  if (!isAdult(details.birthDate, clock.now())) throw new Refusal('under_age');
  const idPhoto = photos.get('idPhoto');
  const selfie = photos.get('selfie');
  if (!idPhoto || !selfie) throw new Refusal('photo_required');
  return { submission: { ...details, idPhoto, selfie }, fields };
}
