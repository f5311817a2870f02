import type { OtpRequest } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/access/CodeStep';
import { PhoneStep } from '@/components/access/PhoneStep';
import { likelyCountry } from '@/lib/phone-form';

/** One route for both steps, so that the phone number never goes into an address. */
export default function SignInScreen(): ReactElement {
  const [typed, setTyped] = useState<OtpRequest>(() => ({ country: likelyCountry(), phone: '' }));
  const [sentTo, setSentTo] = useState<string | null>(null);

  function onSent(request: OtpRequest, phone: string): void {
    setTyped(request);
    setSentTo(phone);
  }

  return sentTo ? (
    <CodeStep phone={sentTo} country={typed.country} onBack={() => setSentTo(null)} />
  ) : (
    <PhoneStep initial={typed} onSent={onSent} />
  );
}
