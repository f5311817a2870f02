import { foldText } from '../../language';

export interface Bank {
  code: string;
  name: string;
  /** What people call it, folded. */
  said: RegExp;
}

export const VE_BANKS: readonly Bank[] = [
  { code: '0102', name: 'Banco de Venezuela', said: /\b(banco de venezuela|bdv)\b/ },
  { code: '0104', name: 'Venezolano de Crédito', said: /\bvenezolano de credito\b/ },
  { code: '0105', name: 'Mercantil', said: /\bmercantil\b/ },
  { code: '0108', name: 'Provincial', said: /\b(provincial|bbva)\b/ },
  { code: '0114', name: 'Bancaribe', said: /\bbancaribe\b/ },
  { code: '0115', name: 'Exterior', said: /\bexterior\b/ },
  { code: '0134', name: 'Banesco', said: /\bbanesco\b/ },
  { code: '0138', name: 'Banco Plaza', said: /\bbanco plaza\b/ },
  { code: '0151', name: 'Fondo Común', said: /\b(fondo comun|bfc)\b/ },
  { code: '0163', name: 'Banco del Tesoro', said: /\btesoro\b/ },
  { code: '0171', name: 'Banco Activo', said: /\bbanco activo\b/ },
  { code: '0172', name: 'Bancamiga', said: /\bbancamiga\b/ },
  { code: '0174', name: 'Banplus', said: /\bbanplus\b/ },
  { code: '0175', name: 'Banco Digital de los Trabajadores', said: /\b(bdt|bicentenario)\b/ },
  { code: '0191', name: 'Nacional de Crédito', said: /\b(nacional de credito|bnc)\b/ },
];

/** Bolivian accounts have no national format, so the codes are the partner API's own. */
export const BO_BANKS: readonly Bank[] = [
  { code: 'BNB', name: 'Banco Nacional de Bolivia', said: /\b(bnb|banco nacional)\b/ },
  { code: 'BUN', name: 'Banco Unión', said: /\b(bun|banco union)\b/ },
  { code: 'BMSC', name: 'Mercantil Santa Cruz', said: /\b(bmsc|mercantil santa cruz)\b/ },
  { code: 'BCP', name: 'Banco de Crédito', said: /\b(bcp|banco de credito)\b/ },
  { code: 'BISA', name: 'Banco BISA', said: /\bbisa\b/ },
  { code: 'BGA', name: 'Banco Ganadero', said: /\b(bga|ganadero)\b/ },
  { code: 'BEC', name: 'Banco Económico', said: /\b(bec|banco economico)\b/ },
  { code: 'BSO', name: 'BancoSol', said: /\b(bso|banco ?sol)\b/ },
  { code: 'FIE', name: 'Banco FIE', said: /\bfie\b/ },
  { code: 'BFO', name: 'Banco Fortaleza', said: /\b(bfo|banco fortaleza)\b/ },
  { code: 'BPR', name: 'Banco Prodem', said: /\b(bpr|prodem)\b/ },
];

export const bankSaidIn = (banks: readonly Bank[], text: string): string | null =>
  banks.find(({ said }) => said.test(foldText(text)))?.code ?? null;

/** Any code of the right shape passes, listed or not: the directory has the last word. */
export const readVeBank = (typed: string): string | null =>
  /\b0[16]\d{2}\b/.exec(typed)?.[0] ?? bankSaidIn(VE_BANKS, typed);

export const readBoBank = (typed: string): string | null => bankSaidIn(BO_BANKS, typed);
