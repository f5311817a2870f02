import { describe, expect, it } from 'vitest';
import { grantAccess, newAddress, REDIRECT_URI, type Rig } from './rig';

export const describeOAuth = (rig: () => Rig): void =>
  void describe('consent', () => {
    const refused = { reason: 'unauthorized' };

    it('trades a code for the account and its tokens, once', async () => {
      const { oauth } = rig().providers.email;
      const address = newAddress();
      const { url, pending } = await oauth.begin(REDIRECT_URI);
      expect(new URL(url).searchParams.get('code_challenge_method')).toBe('S256');
      const answer = Object.fromEntries((await rig().consent(url, address)).searchParams);

      const { account, tokens } = await oauth.redeem(pending, answer);
      expect(account).toBe(address);
      expect(tokens.refreshToken).toBeTruthy();
      await expect(oauth.redeem(pending, answer)).rejects.toMatchObject(refused);
    });

    it('gives nothing for a code without its PKCE verifier', async () => {
      const { oauth } = rig().providers.email;
      const { url, pending } = await oauth.begin(REDIRECT_URI);
      const answer = Object.fromEntries((await rig().consent(url, newAddress())).searchParams);
      await expect(
        oauth.redeem({ ...pending, verifier: 'v'.repeat(43) }, answer),
      ).rejects.toMatchObject(refused);
    });

    it('renews a token until it is revoked, and then neither opens the mailbox', async () => {
      const { oauth, mailbox } = rig().providers.email;
      const first = await grantAccess(rig(), 'email');
      const renewed = { ...first, ...(await oauth.refresh(first.refreshToken ?? '')) };
      expect(renewed.accessToken).not.toBe(first.accessToken);
      expect((await mailbox.fetchNew(renewed, null, new Date())).mails).toEqual([]);

      await oauth.revoke(renewed.refreshToken ?? '');
      await expect(oauth.refresh(renewed.refreshToken ?? '')).rejects.toMatchObject(refused);
      await expect(mailbox.fetchNew(renewed, null, new Date())).rejects.toMatchObject(refused);
    });
  });
