import type { Intent } from '../reading';
import type { Clause } from './describe';

const isMoney = (c: Clause): boolean =>
  c.hasAmount || c.holds('money', 'transfer', 'rail', 'currency', 'all', 'repeat', 'math', 'part');
const moves = (c: Clause): boolean => c.verb('send', 'pay', 'give', 'put', 'load');
const deposits = (c: Clause): boolean => c.says(/^(?:deposit|consign)/);

const translates = (c: Clause): boolean =>
  c.verb('translate') ||
  (c.verb('send', 'put', 'write') && c.object('language') && !c.object('message', 'email'));

const sendsMessage = (c: Clause): boolean =>
  c.verb('send', 'give', 'make', 'write', 'put') &&
  c.object('message', 'email') &&
  !c.object('rail', 'transfer');

const asksToBePaid = (c: Clause): boolean =>
  (c.verb('make') && c.object('paidMe')) ||
  (c.verb('make', 'show', 'get', 'give', 'send', 'collect') &&
    c.mentions('qr') &&
    !c.mentions('load', 'put') &&
    (c.isOwnCode || c.mentions('paidMe', 'collect')));

const paysCode = (c: Clause): boolean =>
  (c.verb('scan') && (c.mentions('qr', 'pay') || !c.holds('message', 'email', 'object'))) ||
  (c.verb('pay') && c.mentions('qr', 'scan') && !c.isOwnCode);

function sells(c: Clause): boolean {
  if (c.verb('sell')) return c.namesStock || c.holds('stock') || c.object('all');
  const letsGo = c.says(/^liquid/) || (c.verb('give') && c.holds('stock', 'my'));
  return c.namesStock && (c.verb('withdraw') || (letsGo && !c.hasPayee && !c.goesToStock));
}

/** "Buy McDonald's" is of shares, and "order McDonald's" is of lunch. */
const isOrdered = (c: Clause): boolean =>
  !c.hasAmount && !c.holds('stock', 'a') && (c.verb('get') || c.says(/^(?:re)?orde|^enc/));

const buysShares = (c: Clause): boolean =>
  c.verb('invest') ||
  (c.verb('buy', 'get', 'put', 'give', 'load') &&
    !isOrdered(c) &&
    !c.hasPayee &&
    (c.namesStock || c.holds('stock'))) ||
  (c.verb('send', 'pay') && c.namesStock && c.holds('stock') && c.goesToStock);

function topsUp(c: Clause): boolean {
  if (c.hasPayee || c.holds('phone')) return false;
  if (c.verb('load') && !c.holds('object', 'product')) return true;
  if (c.verb('make', 'give') && c.object('load')) return true;
  if (c.verb('make')) return c.object('transfer', 'rail') && (c.object('put') || c.goesToOwnWallet);
  if (c.mentions('object')) return false;
  const brings = c.verb('put', 'give') || (c.verb('get') && c.hasAmount);
  if (c.goesToOwnWallet) return brings || c.verb('send') || (c.verb('pay') && c.hasAmount);
  if (brings && c.hasAmount && c.comesFromBank && !c.holds('to')) return true;
  if (c.says(/^(?:deposit|coloc|meter)/) && c.mentions('rail')) return true;
  return (
    c.verb('put') &&
    !c.holds('pronoun') &&
    (c.holds('money') || (c.hasAmount && c.holds('rail', 'bank')))
  );
}

function sendsMoney(c: Clause): boolean {
  if (c.object('object') && !c.object('thanks', 'money')) return false;
  if (moves(c) && isMoney(c) && !c.holds('phone') && (c.hasPayee || c.verb('send', 'pay')))
    return true;
  if (
    c.isForSomebody &&
    (c.verb('pay') ? !c.holds('bill') && !c.hasUnknownWord : c.verb('give', 'get') && isMoney(c))
  )
    return true;
  // "Faz 50 pro João" and "get Ana her 50", but not "pídele 50 a Ana".
  const conveys =
    (c.verb('make') && c.holds('to')) || (c.says(/^get/) && c.holds('to', 'the', 'pronoun'));
  return (
    c.hasAmount &&
    c.hasPayee &&
    (moves(c) || (conveys && !c.mentions('qr', 'product', 'event', 'paidMe')))
  );
}

const makesTransfer = (c: Clause): boolean =>
  c.verb('make', 'get') &&
  c.object('transfer', 'rail') &&
  (c.hasPayee || !c.mentions('put', 'load'));

const writesTo = (c: Clause): boolean =>
  c.hasPayee &&
  (c.verb('write') || (c.says(/^(?:ping|hit)$/) && !c.hasAmount && c.mentions('that', 'saying')));

/** A payee and no amount: "pay Ana", "quiero girarle a Pedro". */
const paysSomebody = (c: Clause): boolean =>
  c.hasPayee &&
  !c.holds('object', 'product', 'message', 'email') &&
  (c.verb('pay') ||
    ((c.verb('send') || deposits(c)) && !c.hasUnknownWord && !c.holds('word', 'label')));

const buysGoods = (c: Clause): boolean =>
  c.verb('buy') ||
  (c.verb('get') && (c.mentions('product') || (c.holds('a') && c.hasUnknownWord && !c.hasPayee))) ||
  (c.verb('give') && !c.hasPayee && c.holds('product'));

/** The grammar: the first frame that fits a verb and its slots names the request. */
const FRAMES: readonly (readonly [Intent, (clause: Clause) => boolean])[] = [
  ['translate', translates],
  ['reply', sendsMessage],
  ['receive', asksToBePaid],
  ['qrPay', paysCode],
  ['stockSell', sells],
  ['stockBuy', buysShares],
  ['topup', topsUp],
  ['cancel', (c) => c.verb('cancel') && c.object('transfer')],
  ['send', sendsMoney],
  [
    'actOnAlert',
    (c) => c.verb('pay') && !c.hasPayee && !c.hasUnknownWord && c.holds('this', 'pronoun'),
  ],
  ['send', (c) => c.verb('get') && c.object('money') && c.holds('to') && c.hasPayee],
  ['reply', (c) => c.verb('send') && c.holds('message', 'email')],
  ['send', makesTransfer],
  ['reply', writesTo],
  ['reply', (c) => c.says(/^(?:repl|respond|answer|contest)/) && c.holds('that')],
  ['send', paysSomebody],
  ['shop', buysGoods],
];

/** A request with no verb: "2k a Lucía", "pix pro Carlos 35,90". */
const VERBLESS_FRAMES: typeof FRAMES = [
  ['send', (c) => c.hasPayee && (c.hasAmount || c.holds('transfer', 'rail'))],
  ['stockBuy', (c) => c.hasAmount && c.namesStock && c.holds('in', 'of', 'to')],
];

export function matchFrame(clause: Clause, hasVerb: boolean): Intent | null {
  return (hasVerb ? FRAMES : VERBLESS_FRAMES).find(([, fits]) => fits(clause))?.[0] ?? null;
}
