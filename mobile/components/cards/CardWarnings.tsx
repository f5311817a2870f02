import type { CardWarning } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';

export function CardWarnings({ warnings }: { warnings: CardWarning[] }): ReactElement[] {
  const { t } = useTranslation();

  function textOf(warning: CardWarning): string {
    if (warning.code !== 'borrowedDetails') return t(`card.warnings.${warning.code}`);
    const source = t(`card.sources.${warning.source}`);
    return t('card.warnings.borrowedDetails', {
      source: warning.from ? `${source} (${warning.from})` : source,
    });
  }

  return warnings.map((warning) =>
    warning.code === 'firstPayment' ? (
      <Footnote key={warning.code} text={textOf(warning)} />
    ) : (
      <Notice key={warning.code} tone="warning" text={textOf(warning)} />
    ),
  );
}
