import { z } from 'zod';
import { idSchema } from '../common';

export const alertSchema = z.object({ id: idSchema });
export type Alert = z.infer<typeof alertSchema>;
