import type { Part } from '../shell/part';

export const payoutsPart: Part = { id: 'payouts', title: 'Payouts' };
