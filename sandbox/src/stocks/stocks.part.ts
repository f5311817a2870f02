import type { Part } from '../shell/part';

export const stocksPart: Part = { id: 'stocks', title: 'Stock market' };
