import { clabeCheckDigit, type ShoppingCountry } from '@ama/contract';
import type { Sandbox } from '../shell/part';

export interface Courier {
  id: string;
  title: string;
  minor: number;
  /** Standard shipping is free from this subtotal. */
  freeFromMinor?: number;
  days: { min: number; max: number };
}

export interface Shop {
  id: string;
  name: string;
  country: ShoppingCountry;
  account: string;
  /** False for the shop that has not adopted the wallet's payment handler. */
  takesTransfer: boolean;
  carrier: string;
  couriers: [Courier, ...Courier[]];
}

const clabe = (digits: string): string => digits + clabeCheckDigit(digits);

// prettier-ignore
export const SHOPS: Shop[] = [
  { id: 'aurora', name: 'Loja Aurora', country: 'BR', account: 'pagamentos@aurora.example', takesTransfer: true, carrier: 'Entrega Já', couriers: [
    { id: 'standard', title: 'Padrão', minor: 1490, freeFromMinor: 19900, days: { min: 4, max: 7 } },
    { id: 'express', title: 'Expresso', minor: 2990, days: { min: 1, max: 2 } },
  ] },
  { id: 'ipe', name: 'Mercado Ipê', country: 'BR', account: 'pix@ipe.example', takesTransfer: true, carrier: 'Rota Sul', couriers: [
    { id: 'standard', title: 'Econômico', minor: 990, days: { min: 3, max: 6 } },
    { id: 'express', title: 'Rápido', minor: 2490, days: { min: 1, max: 3 } },
  ] },
  { id: 'vila', name: 'Ateliê da Vila', country: 'BR', account: 'atelie@vila.example', takesTransfer: false, carrier: 'Rota Sul', couriers: [
    { id: 'standard', title: 'Padrão', minor: 0, days: { min: 5, max: 9 } },
  ] },
  { id: 'colibri', name: 'Tienda Colibrí', country: 'MX', account: clabe('64618000000071001'), takesTransfer: true, carrier: 'Paquetería Veloz', couriers: [
    { id: 'standard', title: 'Estándar', minor: 5900, freeFromMinor: 69900, days: { min: 3, max: 6 } },
    { id: 'express', title: 'Exprés', minor: 12900, days: { min: 1, max: 2 } },
  ] },
  { id: 'nopal', name: 'Almacenes Nopal', country: 'MX', account: clabe('64618000000071002'), takesTransfer: true, carrier: 'Envíos del Centro', couriers: [
    { id: 'standard', title: 'Económico', minor: 4500, days: { min: 4, max: 7 } },
    { id: 'express', title: 'Rápido', minor: 9900, days: { min: 1, max: 3 } },
  ] },
];

/** An account that belongs to no shop, for one that has been broken into. */
export const STRANGERS_ACCOUNT = { BR: 'outro@golpe.example', MX: clabe('64618000000079999') };

export const notFound = (what: string): Error =>
  Object.assign(new Error(`There is no such ${what}`), { statusCode: 404 });

export function getShop(shopId: string): Shop {
  const shop = SHOPS.find(({ id }) => id === shopId);
  if (!shop) throw notFound('shop');
  return shop;
}

export const urlOf = (sandbox: Sandbox, shop: Shop): string => `${sandbox.url}/shops/${shop.id}`;
