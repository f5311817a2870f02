import * as z from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const requestIdSchema = z.string().regex(/^[\x20-\x7e]{1,100}$/);

/** One line that a person typed: a name, a city, a note. */
export const lineSchema = (maxChars: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxChars)
    .regex(/^\P{Cc}*$/u);

/** Pages run newest first; `before` is the previous page's `next`. */
export const pageQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows, 'page_too_large').default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next: number | null;
}

export const pageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodNumber> }> =>
  z.object({ items: z.array(item), next: z.number().nullable() });
