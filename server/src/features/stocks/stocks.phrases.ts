import {
  formatDecimal,
  fromMicros,
  fromUnits,
  stockName,
  type Translated,
  type TradeSide,
} from '@ama/contract';
import type { Phrase } from '../../platform/phrase';
import type { FillRow } from './stocks.tables';

const PARTLY: Record<TradeSide, Translated> = {
  buy: {
    en: 'Only part of the order filled, and the rest is back in your balance.',
    es: 'Solo se ejecutó una parte de la orden, y el resto volvió a tu saldo.',
    pt: 'Só parte da ordem foi executada, e o restante voltou ao seu saldo.',
  },
  sell: {
    en: 'Only part of the order filled, and you still hold the rest.',
    es: 'Solo se ejecutó una parte de la orden, y conservas el resto.',
    pt: 'Só parte da ordem foi executada, e você continua com o restante.',
  },
};

export const filledPhrase =
  (side: TradeSide, fill: FillRow, isPartial: boolean): Phrase =>
  (voice) => {
    const units = formatDecimal(fromUnits(fill.units), voice, 2, 8);
    const name = stockName(fill.symbol);
    const usd = voice.money(fromMicros(fill.amountMicros));
    const rest = isPartial ? ` ${PARTLY[side][voice.language]}` : '';
    const isBuy = side === 'buy';
    return {
      en: `You ${isBuy ? 'bought' : 'sold'} ${units} units of ${name} for ${usd}.${rest}`,
      es: `${isBuy ? 'Compraste' : 'Vendiste'} ${units} unidades de ${name} por ${usd}.${rest}`,
      pt: `Você ${isBuy ? 'comprou' : 'vendeu'} ${units} unidades de ${name} por ${usd}.${rest}`,
    };
  };
