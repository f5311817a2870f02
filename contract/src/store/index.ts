export * from './store-order.card';
