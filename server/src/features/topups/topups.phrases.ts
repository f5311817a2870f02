import {
  formatDecimal,
  fromMicros,
  fromMinor,
  TOPUP_RAIL_NAMES,
  type PaymentFit,
  type Translated,
} from '@ama/contract';
import type { EventMap } from '../../platform/events';
import type { Phrase, Voice } from '../../platform/phrase';
import type { DepositRow, TopupRow } from './topups.tables';

type Link = NonNullable<EventMap['announce']['link']>;

const WHY_THAT_RATE: Record<Exclude<PaymentFit, 'exact'>, (rate: string) => Translated> = {
  short: () => ({
    en: 'That was less than the quote, and all of it got the locked rate.',
    es: 'Fue menos de lo cotizado, y todo entró al tipo de cambio fijado.',
    pt: 'Foi menos que o cotado, e tudo entrou pelo câmbio travado.',
  }),
  rest: () => ({
    en: 'That completes the quote, at the locked rate.',
    es: 'Con eso completaste lo cotizado, al tipo de cambio fijado.',
    pt: 'Isso completa o valor cotado, pelo câmbio travado.',
  }),
  over: (rate) => ({
    en: `That was more than the quote, so the extra got the current rate, ${rate}.`,
    es: `Fue más de lo cotizado, así que el excedente entró al tipo de cambio actual, ${rate}.`,
    pt: `Foi mais que o cotado, então o excedente entrou pelo câmbio atual, ${rate}.`,
  }),
  again: (rate) => ({
    en: `The quote had already been paid, so this got the current rate, ${rate}.`,
    es: `La cotización ya estaba pagada, así que entró al tipo de cambio actual, ${rate}.`,
    pt: `A cotação já estava paga, então entrou pelo câmbio atual, ${rate}.`,
  }),
  late: (rate) => ({
    en: `No quote was running when it was paid, so it got the current rate, ${rate}.`,
    es: `No había una cotización vigente al pagar, así que entró al tipo de cambio actual, ${rate}.`,
    pt: `Não havia cotação em vigor no pagamento, então entrou pelo câmbio atual, ${rate}.`,
  }),
};

function explain({ fit, currency, currentRate }: DepositRow, voice: Voice): string {
  if (!fit || fit === 'exact' || currency === 'USD') return '';
  const rate = `${formatDecimal(currentRate ?? '0', voice, 2, 4)} ${currency}`;
  return ` ${WHY_THAT_RATE[fit](rate)[voice.language]}`;
}

export const creditedPhrase =
  (deposit: DepositRow): Phrase =>
  (voice) => {
    const paid = voice.money(fromMinor(deposit.localMinor), deposit.currency);
    const usd = voice.money(fromMicros(deposit.creditedMicros ?? 0n));
    const rail = TOPUP_RAIL_NAMES[deposit.rail][voice.language];
    const why = explain(deposit, voice);
    return {
      en: `Your top-up of ${paid} (${rail}) arrived. I added ${usd} to your balance.${why}`,
      es: `Llegó tu recarga de ${paid} (${rail}). Sumé ${usd} a tu saldo.${why}`,
      pt: `Sua recarga de ${paid} (${rail}) chegou. Adicionei ${usd} ao seu saldo.${why}`,
    };
  };

export const topupLink = ({ id, returnCardId }: Pick<TopupRow, 'id' | 'returnCardId'>): Link => ({
  href: `/topups/${id}`,
  label: returnCardId
    ? { en: 'Continue your payment', es: 'Continuar con tu pago', pt: 'Continuar seu pagamento' }
    : { en: 'See the top-up', es: 'Ver la recarga', pt: 'Ver a recarga' },
});
