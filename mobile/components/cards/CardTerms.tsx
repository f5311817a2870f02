import { isPriced } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { useFormat } from '@/hooks/useFormat';
import { figuresOf, type FigureName } from './figures';
import { Headline } from './Headline';
import { viewOf } from './kinds';
import type { KindProps } from './kinds/kind-view';
import { labelOf } from './labels';

/** Everything that a signature commits the member to, drawn from `terms` alone. */
export function CardTerms({ card, terms }: KindProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { Headline: OwnHeadline, Rows } = viewOf(card);
  const figures = isPriced(terms) ? figuresOf(terms, format) : null;
  const isConverted = isPriced(terms) && terms.receiveCurrency !== 'USD';
  const lines: FigureName[] = isConverted
    ? ['amount', 'rate', 'fee', 'total']
    : ['amount', 'fee', 'total'];
  return (
    <>
      {OwnHeadline ? (
        <OwnHeadline card={card} terms={terms} />
      ) : (
        figures && <Headline label={t(labelOf(card, 'receives'))} value={figures.receives} />
      )}
      {!!(Rows ?? figures) && (
        <View className="gap-0.5 border-t border-hairline pt-2">
          {Rows && <Rows card={card} terms={terms} />}
          {figures &&
            lines.map((name) => (
              <Figure
                key={name}
                label={t(labelOf(card, name))}
                value={figures[name]}
                isStrong={name === 'total'}
                testID={`card-${name}`}
              />
            ))}
        </View>
      )}
    </>
  );
}
