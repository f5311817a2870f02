import { STOCKS } from '@ama/contract';

/** Nicknames and dictated spellings, beyond the names that the stock list gives. */
const NICKNAMES: Record<string, string> = {
  AAPL: 'appl, aple, apol, epol, manzanita, maçãzinha',
  MSFT: 'micro soft, maicrosoft, microsof',
  NVDA: 'nvidea, envidia, invidia, n vidia, en vidia, nividia',
  AMZN: 'amazom',
  GOOGL: 'gugel, gugol, guguel',
  META: 'feisbuk, fb, instagram',
  TSLA: 'teslas',
  NFLX: 'netflis, neflix',
  ABNB: 'air bnb',
  SPOT: 'espotifai',
  MELI: 'mercadolivre',
  NU: 'nu bank, roxinho',
  MA: 'master card',
  BAC: 'bofa',
  GS: 'goldman',
  'BRK.B': 'brk, brkb',
  KO: 'coca, coke',
  MCD: 'mcdonald, mc donalds, macdonalds, méqui',
  PG: 'procter, procter {and|y|e} gamble',
  JNJ: 'johnson {and|y|e} johnson, j&j',
  XOM: 'exxon mobil',
  GLD: 'gold {fund|etf}, fondo de oro, fundo de ouro',
  SPY: '{s and p|s y p|s e p|snp|syp} 500, spdr',
  VOO: 'vanguard {s&p|sp} 500',
};

/** Well-known shares that are not on offer. They are read so that the member can be told so. */
const NOT_OFFERED: Record<string, string> = {
  ABBV: 'abbvie',
  AXP: 'american express',
  BLK: 'blackrock',
  CAT: 'caterpillar',
  CMCSA: 'comcast',
  CMG: 'chipotle',
  DAL: 'delta {airlines|air lines}',
  DE: 'john deere, deere',
  DELL: 'dell',
  EBAY: 'ebay',
  EC: 'ecopetrol',
  FDX: 'fedex',
  GE: 'general electric',
  GLOB: 'globant',
  GM: 'general motors',
  GME: 'gamestop, gme',
  HD: 'home depot',
  LMT: 'lockheed {|martin}',
  LYFT: 'lyft',
  MRK: 'merck',
  MS: 'morgan stanley',
  MU: 'micron',
  PBR: 'petrobras',
  RBLX: 'roblox',
  RDDT: 'reddit',
  RIVN: 'rivian',
  SNAP: 'snapchat',
  T: 'at&t',
  TM: 'toyota',
  UNH: 'unitedhealth, united health',
  SCHD: 'schd',
  IVV: 'ivv',
  IWM: 'iwm',
  ARKK: 'arkk',
  VZ: 'verizon',
  YPF: 'ypf',
};

/** Symbols that are also everyday words. They count only in capitals. */
export const WORD_LIKE_SYMBOLS = new Set(
  'V F MA BA GS PG DIS PEP COST COIN HOOD SHOP SPOT BABA'.split(' '),
);

const OFFERED: Record<string, string> = Object.fromEntries(
  STOCKS.map(({ symbol, name, aliases }) => [
    symbol,
    [WORD_LIKE_SYMBOLS.has(symbol) ? '' : symbol, name, ...aliases, NICKNAMES[symbol] ?? ''].join(),
  ]),
);

export const COMPANY_NAMES = { ...OFFERED, ...NOT_OFFERED };
