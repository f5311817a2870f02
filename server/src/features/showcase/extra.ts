import { canonicalForm, type Card, type CardRequest, type Country } from '@ama/contract';
import { generateKeyPairSync, sign } from 'node:crypto';
import { v7 as uuid } from 'uuid';
import { approveCard, prepareCard, type Deps } from '../../cards';
import type { Member } from '../../platform/members';
import { resumeSession } from '../auth/sessions.service';
import { createDemoMember } from '../demo/demo.service';
import { enrolKey } from '../devices/devices.service';

/** A made-up member who fills the sandbox's screens, and pays like any other: by signing a card. */
export interface Extra {
  member: Member;
  approve(card: Card): Promise<Card>;
  pay(request: CardRequest): Promise<Card>;
}

export async function castExtra(deps: Deps, country: Country, name: string): Promise<Extra> {
  const { member, token } = await createDemoMember(deps, { country, name, balanceUsd: '2000' });
  const pair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = pair.publicKey.export({ type: 'spki', format: 'der' }).toString('base64url');
  const device = { name: 'Sandbox', platform: 'other' } as const;
  const session = await resumeSession(deps, token);
  const { keyId } = await enrolKey(
    deps,
    session,
    { method: 'biometric', publicKey, device },
    undefined,
  );

  function approve({ id: cardId, terms }: Card): Promise<Card> {
    const signature = sign('sha256', Buffer.from(canonicalForm(terms ?? {})), pair.privateKey);
    const proof = { keyId, signature: signature.toString('base64url') };
    return approveCard(deps, member.id, { requestId: uuid(), cardId, proof });
  }
  return {
    member,
    approve,
    pay: async (request) => approve(await prepareCard(deps, member, request)),
  };
}
