export * from './activity';
export * from './catalogue';
export * from './community';
export * from './store-order';
export * from './store-order.card';
export * from './store-pricing';
