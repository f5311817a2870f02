import { isPriced, type Card, type Terms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { isRefusal } from '@/lib/refusals';
import type { Attempt } from '@/store/approval.store';
import { figuresOf, type FigureName } from './figures';
import { labelOf } from './labels';

function Changes({
  card,
  before,
  after,
}: {
  card: Card;
  before: Terms;
  after: Terms;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isPriced(before) || !isPriced(after))
    return <Notice tone="warning" text={format.code('terms_changed')} />;
  const was = figuresOf(before, format);
  const now = figuresOf(after, format);
  const changed = (Object.keys(now) as FigureName[]).filter((name) => was[name] !== now[name]);
  if (changed.length === 0)
    return <Notice tone="accent" icon="refresh" text={t('card.requoted')} />;
  return (
    <Notice tone="warning" icon="refresh" text={t('card.requotedChanged')}>
      {changed.map((name) => (
        <Text key={name} variant="detail" isTabular>
          {t('card.change', { name: t(labelOf(card, name)), was: was[name], now: now[name] })}
        </Text>
      ))}
    </Notice>
  );
}

/** What came of the last tap on an open card: a new quote, a lost answer or a refusal. */
export function AttemptNotice({
  card,
  attempt,
}: {
  card: Card;
  attempt: Attempt;
}): ReactElement | null {
  const { t } = useTranslation();
  const { phase, requote, error } = attempt;
  if (phase === 'checking')
    return <Notice tone="accent" icon="sync-outline" text={t('card.checking')} />;
  if (phase === 'unreceived') return <Notice tone="warning" text={t('card.unreceived')} />;
  if (card.blockedBy && (requote || isRefusal(error, card.blockedBy))) return null;
  if (requote && requote.version === card.terms?.version)
    return <Changes card={card} before={requote.before} after={card.terms} />;
  return <ErrorNotice error={error} />;
}
