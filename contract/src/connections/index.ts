export * from './alerts';
export * from './outbound.card';
export * from './sources';
