import type { Part } from '../shell/part';

export const smsPart: Part = { id: 'sms', title: 'Text messages' };
