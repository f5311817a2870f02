import { LIMITS, type IdentityState, type User } from '@ama/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { call } from '../../../test/client';
import { Handset, identityForm, newKey } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { transact } from '../../platform/db';
import { findLatestSignUpCheck } from './identity.repository';
import { decideIdentity, readIdentityPhoto } from './identity.service';
import { identityPhotos } from './identity.tables';

const world = await startWorld();
afterAll(() => world.close());

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

async function submitted(overrides: Parameters<typeof identityForm>[0]) {
  const handset = await Handset.signIn(world.url);
  await handset.ok('PATCH', '/me', { city: 'Puebla' });
  await handset.ok('POST', '/identity', await identityForm(overrides));
  const check = await findLatestSignUpCheck(world.deps.db, (await handset.state()).userId);
  return { handset, checkId: check!.id };
}

const decide = (id: string, isApproved: boolean, reason = 'Matches') =>
  transact(world.deps.db, (tx) => decideIdentity(world.deps, tx, id, { isApproved, reason }));

it('walks a newcomer from residence to ready', async () => {
  const handset = await Handset.signIn(world.url);
  expect((await handset.state()).step).toBe('residence');
  await handset.ok('PATCH', '/me', { city: ' La Paz ', country: 'BO' });
  expect((await handset.state()).step).toBe('identity');
  await handset.ok('POST', '/identity', await identityForm({ legalName: '  Íris   D’Ávila ' }));
  expect((await handset.state()).step).toBe('approval');
  await handset.ok('POST', '/devices/keys', newKey('biometric').offered);
  expect((await handset.state()).step).toBe('ready');
  expect(await handset.ok('GET', '/me')).toMatchObject({
    name: 'Íris D’Ávila',
    handle: expect.stringMatching(/^iris\d{4}$/),
    city: 'La Paz',
    country: 'BO',
    kycStatus: 'verified',
  });
});

it('locks money until an operator verifies, who can do so only once', async () => {
  const { handset, checkId } = await submitted({ sandboxStatus: 'pending' });
  const topUp = () => handset.outcome('POST', '/cards', { kind: 'topup', amount: '20' });
  expect(await topUp()).toBe('not_verified');
  expect(await handset.outcome('POST', '/identity', await identityForm())).toBe(
    'identity_already_submitted',
  );
  await decide(checkId, true);
  expect((await handset.ok<User>('GET', '/me')).kycStatus).toBe('verified');
  await expect(decide(checkId, false)).rejects.toThrow('review_closed');
});

it('gives a rejection its reason, and another try', async () => {
  const { handset, checkId } = await submitted({ sandboxStatus: 'pending' });
  await decide(checkId, false, 'The ID has expired.');
  expect((await handset.ok<IdentityState>('GET', '/identity')).check).toMatchObject({
    status: 'rejected',
    reason: 'The ID has expired.',
  });
  expect((await handset.state()).step).toBe('identity');
  await handset.ok('POST', '/identity', await identityForm());
  expect((await handset.ok<User>('GET', '/me')).kycStatus).toBe('verified');
});

it('takes the right to enrol from the session whose check was rejected', async () => {
  const { handset: stranger } = await submitted({ sandboxStatus: 'rejected' });
  const owner = await Handset.signIn(world.url, stranger.phone);
  await owner.ok('POST', '/identity', await identityForm());
  const enrolling = stranger.outcome('POST', '/devices/keys', newKey('biometric').offered);
  expect(await enrolling).toBe('unauthenticated');
});

it('stores photos encrypted, scaled down, and without their metadata', async () => {
  const exif = { IFD0: { Copyright: 'taken-at-home' } };
  const { checkId } = await submitted({
    selfie: await blank(3000, 1500).withExif(exif).jpeg().toBuffer(),
  });
  const { db } = world.deps;
  const [stored] = await db
    .select()
    .from(identityPhotos)
    .where(eq(identityPhotos.checkId, checkId));
  await expect(sharp(stored!.selfie).metadata()).rejects.toThrow('unsupported image format');

  const photo = await readIdentityPhoto(world.deps, checkId, 'selfie');
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 2000 });
  expect(photo.includes('taken-at-home')).toBe(false);
});

describe('a bad form changes nothing', async () => {
  const handset = await Handset.signIn(world.url);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const jpeg = await blank(800, 800).jpeg().toBuffer();

  it.each([
    ['no name', { legalName: '  ' }, 'invalid_legal_name'],
    ['markup for a name', { legalName: '<b>Ana</b>' }, 'invalid_legal_name'],
    ['30 February', { birthDate: '1990-02-30' }, 'invalid_birth_date'],
    ['no birth date', { birthDate: null }, 'invalid_birth_date'],
    ['a day short of 18', { birthDate: '2009-01-07' }, 'under_age'],
    ['no selfie', { selfie: null }, 'photo_required'],
    ['text for a photo', { selfie: Buffer.from('hello') }, 'image_unreadable'],
    ['an SVG', { idPhoto: svg }, 'image_unreadable'],
    ['half a JPEG', { idPhoto: jpeg.subarray(0, jpeg.length / 2) }, 'image_unreadable'],
    ['a byte over 15 MB', { selfie: Buffer.alloc(LIMITS.imageBytes + 1) }, 'image_too_large'],
    ['56 megapixels', { selfie: await blank(8000, 7000).png().toBuffer() }, 'image_too_large'],
  ])('%s', async (_, overrides, code) => {
    expect(await handset.outcome('POST', '/identity', await identityForm(overrides))).toBe(code);
    expect(await handset.ok('GET', '/identity')).toEqual({ check: null });
  });

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'a body that is not a form, sent as %s',
    async (type) => {
      const request = { token: handset.token, body: {}, headers: { 'content-type': type } };
      const answer = await call(`${world.url}/identity`, 'POST', request);
      expect(answer.status).toBe(400);
    },
  );

  it('and an eighteenth birthday passes', async () => {
    const form = await identityForm({ birthDate: '2009-01-06' });
    expect(await handset.outcome('POST', '/identity', form)).toBe('ok');
  });
});
