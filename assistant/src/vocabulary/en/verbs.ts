import type { Verbs, Words } from '../tags';

export const EN_VERBS: Verbs = {
  send: 'send transfer wire remit venmo zelle cashapp lend loan reimburse repay refund forward donate paypal disburse',
  pay: 'pay tip compensate',
  give: `give shoot spot slide toss flick hit hand pass float front sling fling chuck kick bless gift zap beam ping push drop move slip fire flip bung yeet lob`,
  put: 'put add deposit throw stick park dump pump chuck drop stash plop pop bring pull',
  load: 'load reload recharge refill fund replenish topup',
  buy: 'buy purchase order reorder acquire',
  get: 'get grab cop snag scoop score',
  sell: 'sell liquidate offload unload dump ditch trim',
  withdraw: 'withdraw take pull',
  invest: 'invest yolo ape',
  make: 'make do initiate create generate start prepare complete perform execute arrange schedule',
  write:
    'say remind tell txt text message email reply respond answer write draft compose dm notify inform ask msg whatsapp thank',
  scan: 'scan',
  collect: 'collect receive request charge invoice',
  translate: 'translate',
  search: 'search find google research plan recommend suggest browse',
  book: 'book reserve schedule',
  cancel: 'cancel stop undo reverse discard abort void decline scrap halt kill block recall',
  show: 'show check see view list display open share',
};

/** Forms that the regular endings do not give. */
export const EN_IRREGULAR_VERBS: Words = {
  send: {
    open: `snd, xfer, trf, cash app, {send|shoot|wire|fire} {over|off|out}, mind {sending|transferring|wiring},
    {|would you|do you} mind {sending|sendin|transferring|wiring|getting|shooting}, {fork|cough} {over|up}, shell out`,
    past: 'sent, lent, repaid, transferred',
    unreal: 'transferring',
  },
  pay: {
    open: `{settle|square} up {|with}, payback, mind paying,
    {would|do} you mind paying, pay to the order of, square me {|up} with, square me up w, {settle|square} with, make good with,
    settle {it|that}, take care of {it|that}`,
    past: 'paid',
  },
  give: {
    open: 'run, hook up, hook, break off, break, treat, comp',
    past: 'gave, given, shot, slid',
  },
  load: {
    open: 'top {up|off}, top {me|it|my wallet|my account|my balance} {up|off}, {load|fill|juice|beef} up, cash in, re up',
    past: 'topped up',
  },
  buy: { open: 'shop for, place an order {|for}, buy the dip {|on|in|with}', past: 'bought' },
  get: { open: 'pick up, gimme, {load|stock} up on' },
  sell: {
    open: `cash out {|of}, get {rid|out|me out} of, sell off, {close|exit} {|out} my, take profits {on|from},
    {bail|bail out} {on|of}, {pull|take} me out of, lock in {|my} {gains|profits} {on|from}, divest {|from}, part with,
    {|i} want out of`,
    past: 'sold',
  },
  invest: {
    open: 'go long {|on}, buy into, get {into|in on}, go all in on, {up|increase|boost|add to} my {position|stake} in',
  },
  make: { open: 'set up', past: 'made' },
  write: { open: 'write back, get back to, hit up, let', past: 'wrote' },
  collect: { open: 'get paid' },
  translate: {
    open: `how {do|would|can|could|does|might|should} {you|i|u|one|they|we|someone|people} say, how to say, way to say, translation, translator, word for, phrase for`,
  },
  search: {
    open: 'search {the web|the internet|online} {|for}, look {up|for|into}, find out',
    past: 'found',
  },
  show: { open: 'pull up, bring up, {tell|give} me, let me {know|see}, know' },
};
