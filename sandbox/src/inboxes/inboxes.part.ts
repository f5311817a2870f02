import type { Part } from '../shell/part';

export const inboxesPart: Part = { id: 'inboxes', title: 'Inboxes' };
