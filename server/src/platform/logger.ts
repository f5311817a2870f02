import { pino, type DestinationStream, type Logger } from 'pino';
import { databaseError } from './db';

export type { Logger };

/**
 * A failed query's own message lists its parameters, and other messages quote the input that broke
 * them. Only the cause is kept, with anything quoted, addressed or numbered taken out.
 */
function describeFault(thrown: unknown): object {
  const cause = databaseError(thrown);
  const error = cause ?? thrown;
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    constraint: cause?.constraint,
    message: error.message.replace(/".*"|'.*'|\S+@\S+|\S*\d{4}\S*/gs, '…'),
    at: error.stack?.match(/^ +at .+:\d+:\d+\)?$/gm)?.map((frame) => frame.trim()),
  };
}

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeFault } }, destination);
