import type { Part } from '../shell/part';

export const topupsPart: Part = { id: 'topups', title: 'Top-ups' };
