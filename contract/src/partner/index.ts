export * from './call';
export * from './rates';
export * from './reserves';
