import * as z from 'zod';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export type Translated = Record<Language, string>;

/** Lower case without accents, for comparing what people type. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
