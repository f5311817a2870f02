import { Refusal } from '@ama/contract';
import type { FastifyRequest } from 'fastify';

export interface Form {
  fields: Record<string, unknown>;
  files: Map<string, Buffer>;
}

const MOST_FIELD_BYTES = 4096;

/** Reads a whole multipart form. A file over the limit is refused, never handed on cut short. */
export async function readForm(request: FastifyRequest): Promise<Form> {
  const fields = new Map<string, unknown>();
  const files = new Map<string, Buffer>();
  try {
    for await (const part of request.parts({ limits: { fieldSize: MOST_FIELD_BYTES } })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      files.set(part.fieldname, await part.toBuffer());
      // `toBuffer` can miss a cut that falls on the end of a chunk.
      if (part.file.truncated) throw new Refusal('image_too_large');
    }
  } catch (thrown) {
    // The parser reports a broken form with a bare error, which would pass for a fault of ours.
    const isNamed = thrown instanceof Refusal || 'statusCode' in Object(thrown);
    throw isNamed ? thrown : new Refusal('invalid_request');
  }
  return { fields: Object.fromEntries(fields), files };
}

/** The file of a form that holds one picture, whatever its field is called. */
export async function readPictureForm(request: FastifyRequest): Promise<Buffer> {
  const [picture] = (await readForm(request)).files.values();
  if (!picture) throw new Refusal('image_unreadable');
  return picture;
}
