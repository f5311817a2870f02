export * from '../partner/issuer';
export * from './changes';
export * from './interest';
export * from './listing';
export * from './portfolio';
export * from './stock.card';
export * from './units';
