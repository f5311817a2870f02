import { describe, expect, it } from 'vitest';
import { isInStoreArea } from './catalogue';

describe('the store area', () => {
  it.each([
    'La Paz',
    'la paz',
    '  LA  PAZ ',
    'Lapaz',
    'La Páz',
    'la-paz',
    'La\u00a0Paz.',
    'La Paz, Bolivia',
    'Ciudad de La Paz',
    'Nuestra Señora de La Paz',
  ])('holds %j in Bolivia', (city) => {
    expect(isInStoreArea({ country: 'BO', city })).toBe(true);
  });

  it.each(['', 'El Alto', 'Santa Cruz', 'Paz', 'Villa La Paz Norte'])('leaves out %j', (city) => {
    expect(isInStoreArea({ country: 'BO', city })).toBe(false);
  });

  it('leaves out La Paz in Mexico', () => {
    expect(isInStoreArea({ country: 'MX', city: 'La Paz' })).toBe(false);
  });
});
