const CHOICE = /\{([^{}]*)\}/;

/** Every text that a pattern stands for: `{a|b} c` is `a c` and `b c`. */
export function expand(pattern: string): string[] {
  const choice = CHOICE.exec(pattern);
  if (!choice) return [pattern.replace(/\s+/g, ' ').trim()];
  return (choice[1] ?? '')
    .split('|')
    .flatMap((each) => expand(pattern.replace(CHOICE, () => each)));
}

/** `count` of a pattern's texts, which between them take each alternative in turn. */
export function sample(pattern: string, count: number): string[] {
  const texts = Array.from({ length: count }, (_, turn) => {
    let group = 0;
    return pattern.replace(new RegExp(CHOICE, 'g'), (_match, body: string) => {
      const choices = body.split('|');
      const drift = Math.floor(turn / choices.length) * group++;
      return choices[(turn + drift) % choices.length] ?? '';
    });
  });
  return [...new Set(texts)];
}
