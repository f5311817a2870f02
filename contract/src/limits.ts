export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  messageChars: 4000,
  frameBytes: 64 * 1024,
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 50_000_000,
  messagesPerMinute: 120,
  codesPerHour: 5,
  triesPerCode: 5,
  pageRows: 200,
  dailyUsd: '2000.00',
} as const;

export const CARD_TTL_MS = 10 * MINUTE_MS;
export const QUOTE_TTL_MS = MINUTE_MS;
