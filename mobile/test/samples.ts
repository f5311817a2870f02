import type { Card, ChatMessage } from '@ama/contract';

const USER_ID = '01900000-0000-7000-8000-000000000001';
export const CARD_ID = '01900000-0000-7000-8000-000000000002';
const QUOTE_ID = '01900000-0000-7000-8000-000000000003';

export const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

export const ME = {
  id: USER_ID,
  phone: '+12025550143',
  handle: 'sam',
  name: 'Sam Rivera',
  country: 'US',
  city: 'Houston',
  language: 'en',
  kycStatus: 'verified',
  isFrozen: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const walletOf = (balanceUsd: string) => ({
  userId: USER_ID,
  balanceUsd,
  apyBps: 500,
  accruedTodayUsd: '0.006849',
});

/** An open card that sends US$50 to Ana. */
export function cardOf(changes = {}, terms = {}): Card {
  const counterparty = { type: 'bank', name: 'Ana López', account: '002010077777777771' } as const;
  return {
    id: CARD_ID,
    userId: USER_ID,
    kind: 'send',
    status: 'awaitingApproval',
    revision: 1,
    payload: { kind: 'send', recipientId: USER_ID, amount: '50', currency: 'USD' },
    counterparty,
    terms: {
      ...{ cardId: CARD_ID, version: 1, kind: 'send', counterparty },
      ...{ amountUsd: '50.00', feeUsd: '0.13', totalUsd: '50.13', fxRate: '18.37' },
      ...{ receiveAmount: '918.50', receiveCurrency: 'MXN' },
      ...{ route: { rail: 'spei' }, arrival: 'seconds' },
      ...{ quoteId: QUOTE_ID, quoteExpiresAt: inSeconds(60) },
      ...terms,
    },
    quoteId: QUOTE_ID,
    blockedBy: null,
    blockedParams: null,
    warnings: [],
    stage: null,
    failureCode: null,
    railRef: null,
    createdAt: inSeconds(0),
    expiresAt: inSeconds(600),
    endedAt: null,
    ...changes,
  };
}

export const messageOf = (seq: number, changes = {}): ChatMessage => ({
  id: `01900000-0000-7000-9000-${String(seq).padStart(12, '0')}`,
  userId: USER_ID,
  seq,
  requestId: null,
  role: 'assistant',
  text: `Message ${seq}`,
  isMarkdown: false,
  cardId: null,
  chips: [],
  steps: [],
  attachment: null,
  createdAt: '2027-01-05T12:00:00.000Z',
  ...changes,
});
