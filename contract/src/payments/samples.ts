import type { BankAccount } from './rails';

export interface SampleAccount extends BankAccount {
  nickname: string;
  name: string;
  institution: string;
}

/** Invented accounts, one on each rail: a demo member's contacts, known to the sandbox's banks. */
// prettier-ignore
export const SAMPLE_ACCOUNTS: readonly SampleAccount[] = [
  { nickname: 'Ana',        name: 'Ana García López',     institution: 'BBVA México',    rail: 'spei',      account: '012180004455667782' },
  { nickname: 'João',       name: 'João Pereira Santos',  institution: 'Nubank',         rail: 'pix',       account: 'joao.santos@example.com' },
  { nickname: 'Lucía',      name: 'Lucía Restrepo Mejía', institution: 'Bancolombia',    rail: 'breb',      account: '@luciarestrepo' },
  { nickname: 'Mamá',       name: 'Carmen Elena Rojas',   institution: 'Banesco',        rail: 'pagoMovil', account: '0134 04145550123 V10555123' },
  { nickname: 'Pedro',      name: 'Pedro Quispe Mamani',  institution: 'Banco Unión',    rail: 'boBank',    account: 'BUN 10000055501234' },
  { nickname: 'Beatriz',    name: 'Beatriz Romero',       institution: 'Banco Galicia',  rail: 'cbu',       account: '0070999020000055501231' },
  { nickname: 'María José', name: 'María José Herrera',   institution: 'Example Bank',   rail: 'ach',       account: '123456780 55501234' },
];
