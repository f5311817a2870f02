import { normalizePhone, Refusal, type AuditReport, type Country, type User } from '@ama/contract';
import type { Deps } from '../../cards';
import { transact, type Db } from '../../platform/db';
import type { Member } from '../../platform/members';
import { getLatestAudit } from '../audit/audit.service';
import { setApyBps } from '../interest/interest.service';
import { logAction, type Actor } from '../operators/log.service';
import { findMember } from '../profile/members.repository';
import { changeCountry, viewMember } from '../profile/profile.service';

/** By phone number with its country code, or by handle. */
export async function memberNamed(db: Db, typed: string): Promise<Member> {
  const member = await findMember(
    db,
    normalizePhone(typed) ?? typed.trim().replace(/^@/, '').toLowerCase(),
  );
  if (!member) throw new Refusal('operator_member_unknown');
  return member;
}

export async function lookUpMember(deps: Deps, actor: Actor, typed: string): Promise<User> {
  const member = await memberNamed(deps.db, typed);
  await logAction(deps, deps.db, actor, { action: 'member.view', subject: member.id });
  return viewMember(member);
}

export const moveMember = (
  deps: Deps,
  actor: Actor,
  userId: string,
  { country, reason }: { country: Country; reason: string },
): Promise<void> =>
  transact(deps.db, async (tx) => {
    await changeCountry(deps, tx, userId, country);
    await logAction(deps, tx, actor, {
      action: 'member.country',
      subject: `${userId} ${country}`,
      reason,
    });
  });

export const changeRate = (
  deps: Deps,
  actor: Actor,
  { apyBps, reason }: { apyBps: number; reason: string },
): Promise<void> =>
  transact(deps.db, async (tx) => {
    await setApyBps(deps, tx, apyBps);
    await logAction(deps, tx, actor, { action: 'interest.set', subject: `${apyBps} bps`, reason });
  });

export async function describeLatestAudit(deps: Deps): Promise<AuditReport | null> {
  const audit = await getLatestAudit(deps);
  return audit ? { checks: audit.checks, ranAt: audit.ranAt.toISOString() } : null;
}
