import { z } from 'zod';

export const productsAttachmentSchema = z.object({ type: z.literal('products') });
