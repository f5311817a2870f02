const LINK = /\b(?:[a-z][a-z\d+.-]{0,20}:\/\/|www\.)\S*[^\s.,;:!?)]/gi;

export const withoutLinks = (text: string): string => text.replace(LINK, '');

/** Keeps Markdown's words and layout, and drops whatever would load or hide an address. */
export const withoutRemoteContent = (markdown: string): string =>
  markdown
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    // Every image and link form that is left needs one of these pairs.
    .replace(/\]([(:])/g, '] $1')
    .trim();

const numbersIn = (text: string): string[] => text.match(/\d+(?:[.,:]\d+)*/g) ?? [];

/** A model may leave a figure out of its wording, but never bring one of its own. */
export function keepsToFigures(written: string, source: string): boolean {
  const known = numbersIn(source);
  return numbersIn(written).every((number) => known.includes(number));
}
