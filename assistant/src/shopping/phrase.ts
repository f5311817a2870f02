import { foldText } from '@ama/contract';
import { findValue, wholeWords, type Synonyms } from './attributes';

/** A message being read. Each reader takes its words out, so that no word is read twice. */
export class Phrase {
  rest: string;

  constructor(text: string) {
    this.rest = foldText(text)
      .replace(/['’]|\bp\//g, '')
      .replace(/(?<!\d)[.,]|[.,](?!\d)|[^a-z\d$#.,]/g, ' ')
      .replace(/\s+/g, ' ')
      .trim();
  }

  /** The groups of the first match, whose words are removed. */
  take(alternatives: string): Record<string, string | undefined> | null {
    const match = wholeWords(alternatives).exec(this.rest);
    if (!match) return null;
    const after = this.rest.slice(match.index + match[0].length);
    this.rest = `${this.rest.slice(0, match.index)} ${after}`.replace(/\s+/g, ' ').trim();
    return match.groups ?? {};
  }

  takeValue(synonyms: Synonyms): string | null {
    const value = findValue(synonyms, this.rest);
    if (value) this.take(synonyms[value] ?? value);
    return value;
  }

  get words(): string[] {
    return this.rest.match(/[a-z\d]+(?:[.,]\d+)?/g) ?? [];
  }
}
