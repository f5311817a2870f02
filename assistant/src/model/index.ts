export * from './connect';
export * from './language-model';
export * from './listening';
