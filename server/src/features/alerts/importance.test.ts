import { describe, expect, it } from 'vitest';
import { extractOf, EXTRACT_CHARS, reasonsIn } from './importance';

describe('reasonsIn', () => {
  it.each([
    ['Your invoice is attached', ['bill']],
    ['Tu recibo de luz vence el 15', ['bill', 'deadline']],
    ['Sua fatura já está disponível', ['bill']],
    ['Please sign it by Friday', ['deadline']],
    ['O prazo termina amanhã', ['deadline']],
    ['can you lend me 40 bucks', ['moneyRequest']],
    ['oye me prestas 200 varos?', ['moneyRequest']],
    ['MÁNDAME $50 URGENTE', ['deadline', 'moneyRequest']],
    ['faz um pix pra mim', ['moneyRequest']],
    ['Send me the photo at 10:30', []],
    ['Bill says hi', []],
    ['Ya tengo los boletos del concierto', []],
    ['Valeu, até amanhã!', []],
    ['Thanks!\n> Your invoice is due today', []],
  ])('%s', (text, reasons) => expect(reasonsIn(text)).toEqual(reasons));
});

describe('extractOf', () => {
  it('keeps a short message whole, without its links', () => {
    expect(extractOf('See you\nat https://a.example/x?y=1.')).toBe('See you at .');
  });

  it('starts a long one at what matters', () => {
    const extract = extractOf(
      `${'We hope that you are well. '.repeat(20)}Your bill is $48.50. ${'Thanks. '.repeat(50)}`,
    );
    expect(extract).toMatch(/^Your bill is \$48\.50\. Thanks\..*…$/);
    expect(extract.length).toBeLessThanOrEqual(EXTRACT_CHARS);
  });
});
