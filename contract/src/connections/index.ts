export * from './alerts';
export * from './connection';
export * from './outbound.card';
export * from './sandbox-calls';
export * from './sources';
export * from './text';
