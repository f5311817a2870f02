export { matchContacts } from './contacts';
export { continueRequest } from './follow-up';
export * from './model';
export { readRequest, warmUpReader } from './reader';
export * from './reading';
export { readWithModel } from './second-reader';
export * from './shopping';
