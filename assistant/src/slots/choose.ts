import { before, is, REACH, type Run, type Token } from '../text/token';

/** How a mention stands to the one of its kind before it. */
type Link = 'ruledOut' | 'corrects' | 'rivals' | 'none';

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
  for (let at = gapFrom; at < mention.from; at++) if (corrects(at)) return 'corrects';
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
  return mention.from === previous.to || is(lead, 'and', 'or', 'not') || is(joiner, 'and', 'or')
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
