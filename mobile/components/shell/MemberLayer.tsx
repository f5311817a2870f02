import { usePathname } from 'expo-router';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { closeCard, useSheetStore } from '@/store/sheet.store';

// The sheet's animation and gesture libraries are a fifth of the web app, so they load apart.
const loadSheet = (): Promise<typeof import('@/components/cards/CardSheet')> =>
  import('@/components/cards/CardSheet');
const CardSheet = lazy(loadSheet);

/** A browser fetches these ahead, so that cards, tabs and history still open when the network goes. */
async function fetchAhead(): Promise<void> {
  // The chat goes first, so that the rest takes none of its bandwidth.
  await Promise.allSettled([import('@/app/(tabs)/index')]);
  await Promise.allSettled([
    loadSheet(),
    import('react-native-qrcode-svg'),
    import('@/app/(tabs)/invest'),
    import('@/app/(tabs)/buy'),
    import('@/app/(tabs)/community'),
    import('@/app/(tabs)/activity'),
    import('@/app/(tabs)/profile'),
    import('@/app/receipt/[id]'),
  ]);
}

/** What runs beside every screen once a member is in: the socket, and the card's sheet. */
export function MemberLayer(): ReactElement {
  const cardId = useSheetStore((state) => state.cardId);
  const pathname = usePathname();
  useConnection();
  useEffect(closeCard, [pathname]);
  useEffect(() => void fetchAhead(), []);

  return <Suspense>{cardId !== null && <CardSheet key={cardId} cardId={cardId} />}</Suspense>;
}
