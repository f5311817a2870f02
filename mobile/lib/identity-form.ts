import { birthDateSchema, identityDetailsSchema, isAdult } from '@ama/contract';
import * as z from 'zod';

// Three fields, because 04/05 is April to some members and May to others.
const typedDateSchema = z
  .object({ day: z.string().trim(), month: z.string().trim(), year: z.string().trim() })
  .transform(({ day, month, year }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);

export const identityFormSchema = identityDetailsSchema.extend({
  birthDate: typedDateSchema.pipe(
    birthDateSchema.refine((date) => isAdult(date, new Date()), 'under_age'),
  ),
  idPhoto: z.string().min(1, 'identity.photoMissing'),
  selfie: z.string().min(1, 'identity.photoMissing'),
});
export type IdentityFields = z.input<typeof identityFormSchema>;

export function identityDefaults(legalName = '', birthDate = ''): IdentityFields {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  return { legalName, birthDate: { day, month, year }, idPhoto: '', selfie: '' };
}
