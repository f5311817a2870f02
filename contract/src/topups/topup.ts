import { z } from 'zod';
import { idSchema } from '../common';

export const topupSchema = z.object({ id: idSchema });
export type Topup = z.infer<typeof topupSchema>;
