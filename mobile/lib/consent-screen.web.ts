export const consentReturnAddress = (): string | undefined => undefined;

/** Leaves the page, since browsers block a pop-up opened after a request. It returns to Connections. */
export function openConsentScreen(url: string): Promise<string | null> {
  window.location.assign(url);
  return Promise.resolve(null);
}
