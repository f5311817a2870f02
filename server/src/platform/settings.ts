import { z } from 'zod';

export const secretSetting = z.string().min(32, 'must be at least 32 characters');
export const urlSetting = z.url().transform((url) => url.replace(/\/+$/, ''));

/** A setting that holds JSON, such as a list of shops. */
export const jsonSetting = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, string> =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: 'custom', message: 'must be JSON' });
        return z.NEVER;
      }
    })
    .pipe(schema);
