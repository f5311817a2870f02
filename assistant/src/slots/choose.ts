import { before, GLUE, has, is, REACH, type Run, type Token } from '../text/token';
import { VERB_TAGS, type Tag } from '../vocabulary/tags';

/** How a mention stands to the one of its kind before it. */
type Link = 'ruledOut' | 'corrects' | 'rivals' | 'none';

/** "Ana, I mean Carlos": nothing but a correction stands between the two. */
export function isPutRight(tokens: readonly Token[], first?: Run, second?: Run): boolean {
  const gap = first && second ? tokens.slice(first.to, second.from) : [];
  return (
    gap.length > 1 &&
    has(gap, 'correct') &&
    gap.every((token) => is(token, ...GLUE, 'correct', 'not'))
  );
}

/** What may stand between a correcting word and the new value. */
// prettier-ignore
const RESTATING: readonly Tag[] = [
  ...GLUE, ...VERB_TAGS, 'correct', 'not', 'copula', 'digits', 'number', 'scale', 'note', 'currency', 'contact', 'name', 'kin', 'title', 'label', 'money', 'stock', 'all',
];

function linkOf(tokens: readonly Token[], mention: Run, previous: Run | undefined): Link {
  let leadAt = mention.from - 1;
  const skips = (token: Token | undefined): boolean =>
    is(token, 'to', 'the', 'my', 'of', 'in', 'for') && !is(token, 'not');
  while (mention.from - leadAt < REACH && skips(tokens[leadAt])) leadAt--;
  const lead = tokens[leadAt];
  const isContrast = is(lead, 'not') && is(tokens[leadAt - 1], 'stop') && leadAt < mention.from - 1;
  if (is(lead, 'insteadOf') || (isContrast && !is(lead, 'correct'))) return 'ruledOut';
  if (!previous) return 'none';
  const gapFrom = Math.max(previous.to, mention.from - REACH);
  const corrects = (at: number): boolean =>
    is(tokens[at], 'correct') || (is(tokens[at], 'not') && is(tokens[at + 1], 'stop', 'that'));
  for (let at = mention.from - 1; at >= gapFrom; at--) {
    if (!corrects(at)) continue;
    const isRestated = tokens.slice(at + 1, mention.from).every((token) => is(token, ...RESTATING));
    return isRestated ? 'corrects' : 'rivals';
  }
  const joiner =
    tokens[
      before(
        tokens,
        leadAt + 1,
        'filler',
        'a',
        'send',
        'pay',
        'give',
        'pronoun',
        'contact',
        'name',
        'to',
      )
    ];
  const isRange =
    mention.from === previous.to + 1 &&
    is(tokens[previous.to], 'to', 'budget') &&
    is(tokens[mention.from], 'digits', 'number', 'currency');
  return isRange ||
    mention.from === previous.to ||
    is(lead, 'and', 'or', 'not') ||
    is(joiner, 'and', 'or')
    ? 'rivals'
    : 'none';
}

/**
 * The mentions that still stand once the writer's own corrections are applied: one when the
 * message is clear, and several when it has to be asked about. Among unrelated mentions only those
 * of the highest `rank` stand, and one ranked below zero stands only as a correction or a rival.
 */
export function choose<Mention extends Run>(
  tokens: readonly Token[],
  mentions: readonly Mention[],
  rank: (mention: Mention) => number,
  correct: (earlier: Mention, later: Mention) => Mention = (_, later) => later,
): Mention[] {
  let standing: Mention[] = [];
  let best = 0;
  mentions.forEach((mention, index) => {
    const last = standing.at(-1);
    const link = linkOf(tokens, mention, mentions[index - 1]);
    const own = rank(mention);
    if (link === 'ruledOut') return;
    if (last && link === 'corrects') standing = [correct(last, mention)];
    else if (last && (link === 'rivals' || own === best)) standing.push(mention);
    else if (own >= best) standing = [mention];
    else return;
    best = Math.max(best, own);
  });
  return standing;
}
