import { urlSetting } from '../../platform/settings';

export const CONSOLE_SETTINGS = {
  /** The console's own origin. Without it, in sandbox mode, the console shares the app's. */
  CONSOLE_URL: urlSetting.optional(),
};
