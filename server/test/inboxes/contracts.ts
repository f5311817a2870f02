import { afterAll, beforeAll } from 'vitest';
import { describeCalendar } from './calendar.contract';
import { describeMail } from './mail.contract';
import { describeMessaging } from './messaging.contract';
import { describeOAuth } from './oauth.contract';
import type { Rig } from './rig';

/** Holds one set of servers to every inbox contract, and returns a way to reach it. */
export function describeContracts<Own extends Rig>(start: () => Promise<Own>): () => Own {
  let rig: Own;
  beforeAll(async () => void (rig = await start()));
  afterAll(() => rig?.stop());
  for (const describe of [describeOAuth, describeMail, describeCalendar, describeMessaging])
    describe(() => rig);
  return () => rig;
}
