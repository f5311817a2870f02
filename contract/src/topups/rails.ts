import type { TopupRail } from '../countries';
import type { Translated } from '../language';
import { MINUTE_MS } from '../limits';

export const TOPUP_TTL_MS = 30 * MINUTE_MS;

/** What one top-up may be worth. The ceiling keeps a locked rate from becoming a large free bet. */
export const TOPUP_LIMITS = { minUsd: '1.00', maxUsd: '10000.00' } as const;

export const TOPUP_RAIL_NAMES: Record<TopupRail, Translated> = {
  pix: { en: 'Pix', es: 'Pix', pt: 'Pix' },
  clabe: { en: 'SPEI', es: 'SPEI', pt: 'SPEI' },
  breb: { en: 'Bre-B', es: 'Bre-B', pt: 'Bre-B' },
  pagoMovil: { en: 'Pago Móvil', es: 'Pago Móvil', pt: 'Pago Móvil' },
  boQr: { en: 'QR Simple', es: 'QR Simple', pt: 'QR Simple' },
  bankTransfer: { en: 'Bank transfer', es: 'Transferencia bancaria', pt: 'Transferência bancária' },
};
