export * from './topup.card';
export * from './topup';
