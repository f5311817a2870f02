import type { AskingDevice, Card, Outcome, Recipient, SessionState } from '@ama/contract';
import { TestSocket, type Decision } from './client';
import { Handset, newKey, prove, type HeldKey } from './handset';
import type { World } from './world';

export const NEW_PHONE = { name: 'New phone', platform: 'android' };

/** A funded member whose phone has both of its keys. */
export async function phoneOwner(
  world: World,
): Promise<{ owner: Handset; face: HeldKey; passcode: HeldKey }> {
  const [face, passcode] = [newKey('biometric'), newKey('passcode')];
  return { owner: await Handset.demo(world.url, '100', face, passcode), face, passcode };
}

/** A second device that signs in by SMS, and is then approved on `owner` with `signer`. */
export async function addPhone(
  owner: Handset,
  signer: HeldKey,
): Promise<{ second: Handset; key: HeldKey; deviceId: string; changeId: string } & Outcome> {
  const second = await Handset.signIn(owner.serverUrl, owner.phone);
  const key = newKey('biometric');
  const asking = { device: NEW_PHONE, keys: [key.offered] };
  const { request } = await second.ok<SessionState>('POST', '/devices/requests', asking);
  const found = await owner.ok<AskingDevice>('POST', '/devices/look-up', { code: request?.code });
  const { changeId, publicKeys } = found;
  const signed = await owner.sign(signer, { purpose: 'addDevice', changeId, publicKeys });
  const outcome = await owner.ok<Outcome>('POST', `/devices/changes/${changeId}/approve`, signed);
  return { second, key, changeId, deviceId: request?.deviceId ?? '', ...outcome };
}

export async function cardToAna(handset: Handset, amount = '10'): Promise<Card> {
  const contacts = await handset.ok<Recipient[]>('GET', '/recipients');
  const recipientId = contacts.find(({ name }) => name.startsWith('Ana'))?.id;
  return handset.ok('POST', '/cards', { kind: 'send', recipientId, amount });
}

/** The refusal's code, or `ok`. */
export async function approveWith(handset: Handset, key: HeldKey, card: Card): Promise<string> {
  const socket = await TestSocket.open(handset.serverUrl, handset.token);
  const proof = prove(key, card.terms ?? {});
  const answer = await socket.ask<Decision>({ type: 'card.approve', cardId: card.id, proof });
  socket.ws.close();
  return answer.type === 'error' ? answer.code : 'ok';
}

export const payWith = async (handset: Handset, key: HeldKey): Promise<string> =>
  approveWith(handset, key, await cardToAna(handset));
