/** Control characters, halves of surrogate pairs, and the marks that reverse how text is drawn. */
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export const toPlainText = (text: string): string => text.replace(UNPRINTABLE, '').trim();

export const toOneLine = (text: string): string => toPlainText(text.replace(/\s+/g, ' '));

export const clipText = (text: string, maxChars: number): string =>
  text.length <= maxChars ? toPlainText(text) : `${toPlainText(text.slice(0, maxChars - 1))}…`;
