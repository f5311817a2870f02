import { Refusal, type ErrorCode } from '@ama/contract';

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): boolean =>
  error instanceof Refusal && codes.includes(error.code);
