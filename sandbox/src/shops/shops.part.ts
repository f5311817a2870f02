import type { Part } from '../shell/part';

export const shopsPart: Part = { id: 'shops', title: 'Shops' };
