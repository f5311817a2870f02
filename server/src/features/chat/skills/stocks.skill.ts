import type { Reading } from '@ama/assistant';
import {
  findStock,
  formatChange,
  formatDecimal,
  formatGain,
  formatPercent,
  Refusal,
  stockName,
  STOCKS,
  type Holding,
} from '@ama/contract';
import type { Deps } from '../../../cards';
import type { Phrase, Voice } from '../../../platform/phrase';
import { quoteIn, readMarket, stocksRefusalFor } from '../../stocks/market.service';
import { getPortfolio, requireStocks } from '../../stocks/stocks.service';
import { getWallet } from '../../wallet/wallet.service';
import { askAmount } from '../asking';
import type { Answer, Choice, Skill, Turn } from '../skill';

const SUGGESTIONS = 4;

const INVEST: Choice = {
  label: { en: 'Open Invest', es: 'Abrir Invertir', pt: 'Abrir Investir' },
  href: '/invest',
};
const SELL_ALL: Choice = { label: { en: 'Sell all', es: 'Vender todo', pt: 'Vender tudo' } };

const NOTHING_HELD: Answer<never> = {
  phrase: {
    en: 'You hold no stocks yet. You can start with one dollar.',
    es: 'Aún no tienes acciones. Puedes empezar con un dólar.',
    pt: 'Você ainda não tem ações. Dá para começar com um dólar.',
  },
  chips: [INVEST],
};

const REVIEW: Phrase = {
  en: 'Here is the order. Nothing happens until you approve it.',
  es: 'Aquí está la orden. No pasa nada hasta que la apruebes.',
  pt: 'Aqui está a ordem. Nada acontece até você aprovar.',
};

function refusal({ member }: Turn): Phrase | null {
  const code = stocksRefusalFor(member);
  return code && ((voice) => voice.refusal(code));
}

const askWhich = (symbols: readonly { symbol: string }[]): Answer<never> => ({
  asks: 'symbol',
  phrase: { en: 'Which stock?', es: '¿Qué acción?', pt: 'Qual ação?' },
  chips: [
    ...symbols
      .slice(0, SUGGESTIONS)
      .map(({ symbol }) => ({ label: () => stockName(symbol), text: () => symbol })),
    INVEST,
  ],
});

type Order = Pick<Reading, 'intent' | 'symbol' | 'amount' | 'isAll'>;

/** Answers that mean something only after this skill's question: a bare "V", "META" or "sell all". */
function answeredOrder({ spokeLast, memory: asked, text }: Turn<Order>): Order | null {
  if (!spokeLast || !asked) return null;
  const stock = asked.symbol ? undefined : findStock(text.toUpperCase());
  if (stock) return { ...asked, symbol: stock.symbol };
  const isAll =
    asked.intent === 'stockSell' && /^((sell|vender?) )?(all|todo|tudo)\W*$/i.test(text);
  return isAll ? { ...asked, amount: null, isAll } : null;
}

/** Stocks trade in dollars, so an amount in anything else is asked for again, never converted. */
const readOrder = ({ intent, symbol, amount, currency, isAll }: Reading): Order => ({
  intent,
  symbol,
  amount: (currency ?? 'USD') === 'USD' ? amount : null,
  isAll,
});

async function trade(deps: Deps, turn: Turn<Order>): Promise<Answer<Order>> {
  const order = answeredOrder(turn) ?? readOrder(turn.reading);
  const { symbol, isAll } = order;
  const isSale = order.intent === 'stockSell';
  await requireStocks(deps.db, turn.member);
  const kept = { settled: { ...order, currency: 'USD' }, memory: order } as const;
  if (!symbol) {
    const choices = isSale ? (await getPortfolio(deps, turn.member.id)).holdings : STOCKS;
    return choices.length > 0 ? { ...askWhich(choices), ...kept } : NOTHING_HELD;
  }
  const amount = order.amount ?? undefined;
  const card = await turn.prepare(
    isSale ? { kind: 'stockSell', symbol, amount, isAll } : { kind: 'stockBuy', symbol, amount },
  );
  const said = card.terms ? { phrase: REVIEW } : askAmount('USD', isSale ? [SELL_ALL] : []);
  return { ...said, ...kept, card };
}

function holdingLine({ symbol, units, valueUsd, gainUsd }: Holding, voice: Voice): string {
  const held = `${stockName(symbol)}: ${formatDecimal(units, voice, 2, 8)} ${symbol}`;
  if (!valueUsd || !gainUsd) return held;
  return `${held} · ${voice.money(valueUsd)} (${formatGain(gainUsd, voice)})`;
}

async function listHoldings(deps: Deps, { member }: Turn): Promise<Answer> {
  await requireStocks(deps.db, member);
  const { holdings } = await getPortfolio(deps, member.id);
  if (holdings.length === 0) return NOTHING_HELD;
  return {
    phrase: (voice) => holdings.map((holding) => holdingLine(holding, voice)).join('\n'),
    chips: [INVEST],
  };
}

async function tellPrice(deps: Deps, { reading }: Turn): Promise<Answer> {
  if (!reading.symbol) throw new Refusal('stock_not_listed');
  const { symbol, priceUsd, changeBps } = quoteIn(await readMarket(deps), reading.symbol);
  return {
    phrase(voice) {
      const name = stockName(symbol);
      const price = voice.money(priceUsd);
      const change = formatChange(changeBps, voice);
      return {
        en: `${name} is at ${price}, ${change} in 24 hours.`,
        es: `${name} está a ${price}, ${change} en 24 horas.`,
        pt: `${name} está a ${price}, ${change} em 24 horas.`,
      };
    },
  };
}

async function tellInterest(deps: Deps, { member }: Turn): Promise<Answer> {
  const { apyBps, accruedTodayUsd } = await getWallet(deps, member.id);
  return {
    phrase(voice) {
      const rate = formatPercent(apyBps, voice);
      const today = `US$${formatDecimal(accruedTodayUsd, voice, 2, 6)}`;
      return {
        en: `Your balance earns ${rate} a year, paid every day at 00:00 UTC. The rate is variable. Today it has earned about ${today} so far. The balance is fully backed by a tokenized Treasury-backed asset. This is a digital dollar wallet, not a bank.`,
        es: `Tu saldo genera ${rate} anual, que se paga cada día a las 00:00 UTC. La tasa es variable. Hoy lleva unos ${today}. El saldo está totalmente respaldado por un activo tokenizado con respaldo del Tesoro de EE. UU. Esto es una billetera de dólares digitales, no un banco.`,
        pt: `Seu saldo rende ${rate} ao ano, pagos todo dia às 00:00 UTC. A taxa é variável. Hoje já rendeu cerca de ${today}. O saldo é totalmente lastreado por um ativo tokenizado com garantia do Tesouro dos EUA. Esta é uma carteira de dólares digitais, não um banco.`,
      };
    },
  };
}

const tradeSkill: Skill<Order> = {
  name: 'trade',
  intents: ['stockBuy', 'stockSell'],
  claims: (turn) => answeredOrder(turn) !== null,
  refusal: (turn) => (turn.reading.intent === 'stockBuy' ? refusal(turn) : null),
  answer: trade,
};

export const stocksSkills: Skill[] = [
  tradeSkill,
  { name: 'holdings', intents: ['holdings'], answer: listHoldings },
  {
    name: 'stockPrice',
    intents: [],
    claims: ({ reading }) => reading.topic === 'stockPrice' && reading.symbol !== null,
    refusal,
    answer: tellPrice,
  },
  { name: 'interest', intents: ['interest'], answer: tellInterest },
];
