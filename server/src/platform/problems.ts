import { ERRORS, isErrorCode, Refusal, type ErrorCode, type Problem } from '@ama/contract';
import { ZodError } from 'zod';
import { databaseError } from './db';
import type { Logger } from './logger';

/** Values that PostgreSQL cannot hold: a NUL, half a surrogate pair, a number out of range. */
const UNSTORABLE = ['22021', '22P05', '22P02', '22003', '22007', '22008'];

const BY_HTTP_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'request_too_large',
};

interface HttpError {
  code?: string;
  statusCode?: number;
  validation?: { message?: string }[];
}

/** A schema names its own refusal by giving the error code as the issue's message. */
const refusalForIssues = (issues: { message?: string }[]): Refusal =>
  new Refusal(issues.map((issue) => issue.message).find(isErrorCode) ?? 'invalid_request');

/** What to tell the member about anything thrown. Whatever is not their doing is logged. */
export function toRefusal(log: Pick<Logger, 'error'>, thrown: unknown): Refusal {
  if (thrown instanceof Refusal) return thrown;
  if (thrown instanceof ZodError) return refusalForIssues(thrown.issues);
  if (UNSTORABLE.includes(databaseError(thrown)?.code ?? '')) return new Refusal('invalid_request');

  const { code, statusCode = 500, validation } = Object(thrown) as HttpError;
  if (validation) return refusalForIssues(validation);
  if (code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('image_too_large');
  if (statusCode < 500) return new Refusal(BY_HTTP_STATUS[statusCode] ?? 'invalid_request');

  log.error({ err: thrown }, 'request failed');
  return new Refusal('internal_error');
}

export function toProblem({ code, params }: Refusal, detail?: string): Problem {
  const { status } = ERRORS[code];
  return {
    type: `/problems/${code}`,
    title: code.replaceAll('_', ' '),
    status,
    detail,
    code,
    params,
  };
}
