import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { languageSchema } from '@ama/contract';
import { formatterFor, type Formatter } from '@/lib/formatter';
import { useMe } from './useMe';

/** Figures, dates and refusals as this member reads them. */
export function useFormat(): Formatter {
  const { language } = useTranslation().i18n;
  const country = useMe().data?.country ?? 'US';
  return useMemo(
    () => formatterFor({ language: languageSchema.parse(language), country }),
    [language, country],
  );
}
