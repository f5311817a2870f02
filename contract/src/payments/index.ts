export * from './qr-pay.card';
export * from './send.card';
