export * from '../partner/deposits';
export * from './instructions';
export * from './rails';
export * from './topup';
export * from './topup.card';
