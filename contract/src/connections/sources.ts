import { z } from 'zod';

export const sourcesAttachmentSchema = z.object({ type: z.literal('sources') });
