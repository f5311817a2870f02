import { COUNTRY_CODES, nationalMobile, type SamplePhotos } from '@ama/contract';
import { afterAll, expect, it } from 'vitest';
import { call } from '../../../test/client';
import { Handset, identityForm } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { findMember } from '../profile/members.repository';
import { inventPhone } from './personas';

const world = await startWorld();
afterAll(() => world.close());

it.each(COUNTRY_CODES)('gives a verified, funded member in %s', async (country) => {
  const member = await world.member({ country, balanceUsd: '123.45' });
  expect(member.user).toMatchObject({ country, kycStatus: 'verified', isFrozen: false });
  expect(member.user.handle).toMatch(/^[a-z][a-z0-9_.]{1,29}$/);
  expect(await member.balance()).toBe('123.450000');
});

it.each(COUNTRY_CODES)('invents phones that can sign in again in %s', (country) => {
  const phones = Array.from({ length: 200 }, () => inventPhone(country));
  expect(phones.filter((phone) => !nationalMobile(phone, country))).toEqual([]);
});

it('puts a Bolivian in La Paz, and allows an empty wallet', async () => {
  const member = await world.member({ country: 'BO', balanceUsd: '0' });
  expect(member.user.city).toBe('La Paz');
  expect(await member.balance()).toBe('0.000000');
});

it('shares one Carlos among simultaneous demo members', async () => {
  await Promise.all([world.member(), world.member(), world.member()]);
  expect(await findMember(world.deps.db, 'carlos')).toMatchObject({ kycStatus: 'verified' });
  expect(await world.audit()).toEqual([]);
});

it.each(['-5', 'lots', '1e3', 100])('refuses a balance of %s', async (balanceUsd) => {
  const body = { country: 'MX', balanceUsd };
  const answer = await call(`${world.url}/demo/members`, 'POST', { body });
  expect(answer.body).toMatchObject({ code: 'invalid_amount' });
});

it('offers sample photos that pass as an identity check', async () => {
  const { body } = await call<SamplePhotos>(`${world.url}/demo/identity-photos`, 'GET');
  const bytesOf = (dataUrl: string) => Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const form = await identityForm({ idPhoto: bytesOf(body.idPhoto), selfie: bytesOf(body.selfie) });
  const newcomer = await Handset.signIn(world.url);
  expect(await newcomer.ok('POST', '/identity', form)).toMatchObject({
    check: { status: 'verified' },
  });
});
