export * from './model';
export * from './reading';
