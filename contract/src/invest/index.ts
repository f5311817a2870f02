export * from './stock.card';
