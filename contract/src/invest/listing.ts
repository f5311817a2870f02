import { foldText } from '../language';

export interface ListedStock {
  symbol: string;
  name: string;
  /** Other things that people call it, in lower case without accents. */
  aliases: readonly string[];
}

const stock = (symbol: string, name: string, ...aliases: string[]): ListedStock => ({
  symbol,
  name,
  aliases,
});

/** Every share and fund on offer: the one list that the app, the assistant and the sandbox read. */
export const STOCKS: readonly ListedStock[] = [
  stock('NVDA', 'NVIDIA'),
  stock('AAPL', 'Apple'),
  stock('MSFT', 'Microsoft'),
  stock('AMZN', 'Amazon'),
  stock('GOOGL', 'Alphabet', 'google', 'goog'),
  stock('META', 'Meta', 'facebook', 'meta platforms'),
  stock('TSLA', 'Tesla'),
  stock('SPY', 'SPDR S&P 500', 's&p 500', 's&p500', 'sp500', 'sp 500', 's&p'),
  stock('QQQ', 'Invesco Nasdaq-100', 'nasdaq', 'nasdaq 100'),
  stock('VOO', 'Vanguard S&P 500'),
  stock('VTI', 'Vanguard Total Market'),
  stock('GLD', 'SPDR Gold', 'gold', 'oro', 'ouro'),
  stock('MELI', 'MercadoLibre', 'mercado libre', 'mercado livre'),
  stock('NU', 'Nu Holdings', 'nubank'),
  stock('NFLX', 'Netflix'),
  stock('AVGO', 'Broadcom'),
  stock('AMD', 'AMD', 'advanced micro devices'),
  stock('INTC', 'Intel'),
  stock('TSM', 'TSMC', 'taiwan semiconductor'),
  stock('QCOM', 'Qualcomm'),
  stock('ORCL', 'Oracle'),
  stock('CRM', 'Salesforce'),
  stock('ADBE', 'Adobe'),
  stock('IBM', 'IBM'),
  stock('CSCO', 'Cisco'),
  stock('PLTR', 'Palantir'),
  stock('UBER', 'Uber'),
  stock('ABNB', 'Airbnb'),
  stock('SPOT', 'Spotify'),
  stock('SHOP', 'Shopify'),
  stock('COIN', 'Coinbase'),
  stock('HOOD', 'Robinhood'),
  stock('MSTR', 'Strategy', 'microstrategy'),
  stock('BABA', 'Alibaba'),
  stock('PYPL', 'PayPal'),
  stock('V', 'Visa'),
  stock('MA', 'Mastercard'),
  stock('JPM', 'JPMorgan Chase', 'jpmorgan', 'jp morgan'),
  stock('BAC', 'Bank of America'),
  stock('GS', 'Goldman Sachs'),
  stock('BRK.B', 'Berkshire Hathaway', 'berkshire'),
  stock('KO', 'Coca-Cola', 'coca cola', 'cocacola'),
  stock('PEP', 'PepsiCo', 'pepsi'),
  stock('MCD', 'McDonald’s', 'mcdonalds', "mcdonald's"),
  stock('SBUX', 'Starbucks'),
  stock('NKE', 'Nike'),
  stock('DIS', 'Disney', 'walt disney'),
  stock('WMT', 'Walmart'),
  stock('COST', 'Costco'),
  stock('PG', 'Procter & Gamble', 'p&g'),
  stock('JNJ', 'Johnson & Johnson'),
  stock('LLY', 'Eli Lilly'),
  stock('PFE', 'Pfizer'),
  stock('XOM', 'ExxonMobil', 'exxon'),
  stock('CVX', 'Chevron'),
  stock('BA', 'Boeing'),
  stock('F', 'Ford'),
];

export const findStock = (symbol: string): ListedStock | undefined =>
  STOCKS.find((listed) => listed.symbol === symbol);

export const stockName = (symbol: string): string => findStock(symbol)?.name ?? symbol;

/** Stocks whose symbol, name or nickname holds the typed text, with an exact symbol first. */
export function searchStocks(typed: string): ListedStock[] {
  const query = foldText(typed).trim();
  const exact = findStock(query.toUpperCase());
  const others = STOCKS.filter(
    (listed) =>
      listed !== exact &&
      [listed.symbol, listed.name, ...listed.aliases].some((text) =>
        foldText(text).includes(query),
      ),
  );
  return exact ? [exact, ...others] : others;
}
