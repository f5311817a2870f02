import { Share } from 'react-native';
import { useCopy } from './useCopy';

/** Opens the system's share sheet, or copies the text in a browser that has none. */
export function useShare(): (text: string) => Promise<void> {
  const copy = useCopy();
  return async (message) => {
    await Share.share({ message }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(message),
    );
  };
}
