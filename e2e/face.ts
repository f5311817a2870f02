import type { Page } from '@playwright/test';

export interface Face {
  setRecognised(isRecognised: boolean): Promise<void>;
  /** How many signatures the sensor has made. */
  checks(): number;
}

/** Gives the page a virtual platform authenticator, which stands in for a face sensor. */
export async function attachFace(page: Page): Promise<Face> {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  let checks = 0;
  cdp.on('WebAuthn.credentialAsserted', () => (checks += 1));
  return {
    async setRecognised(isUserVerified) {
      await cdp.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
    },
    checks: () => checks,
  };
}
