export * from './products';
export * from './shop-order.card';
