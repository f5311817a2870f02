export * from './call';
export * from './rates';
