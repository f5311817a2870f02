import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { prepareCodeReader } from '@/lib/code-reader';

export type CameraAccess = 'asking' | 'granted' | 'denied';

async function openScanner(): Promise<CameraAccess> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  await prepareCodeReader();
  return 'granted';
}

/** Asks for the camera once. A device with none counts as a refusal. */
export function useCameraAccess(): { access: CameraAccess; giveUp: () => void } {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    openScanner().then(setAccess, () => setAccess('denied'));
  }, []);
  return { access, giveUp: () => setAccess('denied') };
}
