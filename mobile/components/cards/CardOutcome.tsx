import type { Card, CardStage } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { viewOf } from './kinds';

const HELD_STAGES: CardStage[] = ['underReview', 'frozen', 'delayed'];

/** Where an approved card stands, and once it has ended, the lines of its receipt. */
export function CardOutcome({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { After } = viewOf(card);
  const { status, stage, terms, failureCode, railRef, endedAt } = card;
  return (
    <>
      {status === 'executing' && stage && (
        <Notice
          tone={HELD_STAGES.includes(stage) ? 'warning' : 'accent'}
          icon="time-outline"
          text={t(`card.stages.${stage}`)}
        />
      )}
      {status === 'failed' && (
        <Notice tone="error" text={format.code(failureCode ?? 'internal_error')} />
      )}
      {!!(endedAt ?? railRef) && (
        <View testID="card-receipt" className="gap-0.5 border-t border-hairline pt-2">
          {!!endedAt && <Figure label={t('card.date')} value={format.dateTime(endedAt)} />}
          {!!railRef && <Figure label={t('card.reference')} value={railRef} />}
        </View>
      )}
      {After && terms && <After card={card} terms={terms} />}
    </>
  );
}
