export * from '../partner/sms';
export * from './demo';
export * from './devices';
export * from './identity';
export * from './keys';
export * from './profile';
export * from './session';
