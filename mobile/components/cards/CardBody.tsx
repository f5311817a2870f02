import type { Card } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { CardState } from '@/hooks/useCardState';
import { AmountEditor } from './AmountEditor';
import { CardOutcome } from './CardOutcome';
import { CardTerms } from './CardTerms';
import { CardWarnings } from './CardWarnings';
import { CounterpartyLine } from './CounterpartyLine';
import { viewOf } from './kinds';

/** The same in the thread and in the sheet, so neither hides anything. */
export function CardBody({ card, state }: { card: Card; state: CardState }): ReactElement {
  const { t } = useTranslation();
  const { Editor = AmountEditor, Notice } = viewOf(card);
  const { terms } = card;

  if (state.status === 'withdrawn' || state.status === 'expired') {
    return (
      <Text variant="detail" tone="muted">
        {t(`card.closed.${state.status}`, { name: card.counterparty.name })}
      </Text>
    );
  }
  return (
    <View className="gap-2">
      <CounterpartyLine card={card} />
      {terms ? <CardTerms card={card} terms={terms} /> : state.isOpen && <Editor card={card} />}
      {state.isOpen ? (
        <>
          {Notice && terms && <Notice card={card} terms={terms} />}
          <CardWarnings warnings={card.warnings} />
        </>
      ) : (
        <CardOutcome card={card} />
      )}
    </View>
  );
}
