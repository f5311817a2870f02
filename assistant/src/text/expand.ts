const CHOICE = /\{([^{}]*)\}/;

/** Every text that a pattern stands for: `{a|b} c` is `a c` and `b c`. */
export function expand(pattern: string): string[] {
  const choice = CHOICE.exec(pattern);
  if (!choice) return [pattern.replace(/\s{2,}/g, ' ').trim()];
  const [head, tail] = [
    pattern.slice(0, choice.index),
    pattern.slice(choice.index + choice[0].length),
  ];
  return (choice[1] ?? '').split('|').flatMap((each) => expand(head + each + tail));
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
