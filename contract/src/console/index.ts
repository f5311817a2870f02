export * from './cases';
export * from './controls';
export * from './operator';
export * from './storefront';
