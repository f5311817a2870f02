import { deviceLabelSchema, Refusal, type DeviceLabel, type NewDevice } from '@ama/contract';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { signer, UNSUPPORTED_REASON } from './signer';

const MOST_NAME_CHARS = 60;

export async function describeDevice(): Promise<DeviceLabel> {
  // In a browser it brings a user-agent parser, which only enrolling a key needs.
  const { modelName, osName } = await import('expo-device');
  const platform = deviceLabelSchema.shape.platform.catch('other').parse(Platform.OS);
  const name =
    platform === 'web'
      ? t('devices.browserOn', { system: osName ?? 'web' })
      : modelName || platform;
  return { name: name.slice(0, MOST_NAME_CHARS), platform };
}

/**
 * Makes this device's keys, the passcode's first. Turning down the face prompt leaves that key for
 * later; turning down the passcode, which is the fallback, gives null.
 */
export async function prepareDevice(): Promise<NewDevice | null> {
  const roles = await signer.supportedRoles();
  if (!roles.includes('passcode')) throw new Refusal(UNSUPPORTED_REASON);
  const face = roles.includes('face') ? await signer.createKey('face') : null;
  const passcode = await signer.createKey('passcode');
  if (!passcode) return null;
  return { device: await describeDevice(), keys: face ? [passcode, face] : [passcode] };
}
