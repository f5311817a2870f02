import { lazy, Suspense, type ReactElement } from 'react';
import { usePasscodeStore } from '@/store/passcode.store';

// The form libraries stay out of the first screen.
const PasscodeDialog = lazy(() => import('./PasscodeDialog'));

/** Where a browser's signer asks for the passcode. A phone uses the system's own prompt. */
export function PasscodePrompt(): ReactElement {
  const asking = usePasscodeStore((state) => state.asking);
  return <Suspense>{asking && <PasscodeDialog key={asking.mode} {...asking} />}</Suspense>;
}
