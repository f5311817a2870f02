export * from './address';
export * from './order';
export * from './postal-codes';
export * from './products';
export * from './shop-order.card';
export * from './ucp';
