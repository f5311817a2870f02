export * from './model';
export { moneyStatedIn, readRequest, warmUpReader } from './reader';
export * from './reading';
export * from './shopping';
