import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import ChatScreen from '@/app/(tabs)/index';
import { useBoot } from '@/hooks/useBoot';
import { useConnection } from '@/hooks/useConnection';
import { persistOptions, queryClient } from '@/lib/query-client';
import { saveSession } from '@/lib/saved-session';
import { serverUrl } from '@/lib/server-url';
import { useConnectionStore } from '@/store/connection.store';
import { signOut, useIsSignedIn, useSessionStore } from '@/store/session.store';
import { network } from './network';
import { ME, messageOf, walletOf } from './samples';
import { startScriptedServer } from './scripted-server';

jest.mock('@/lib/server-url', () => ({ serverUrl: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  usePathname: () => '/',
}));
// Jest lays nothing out, so the virtual list would draw no rows.
jest.mock('@legendapp/list/react-native', () => {
  const { View } = jest.requireActual('react-native');
  return {
    LegendList: ({ ListHeaderComponent, data, renderItem }) => (
      <View>
        {ListHeaderComponent}
        {data.map((item) => (
          <View key={item.key}>{renderItem({ item })}</View>
        ))}
      </View>
    ),
  };
});
jest.mock('@/hooks/useSigner', () => ({ useSigner: () => ({ sign: mockSign }) }));

const mockSign = jest.fn();
export const sign = mockSign;
export const PROOF = { keyId: ME.id, signature: 'c2lnbmVk' };

export let server: Awaited<ReturnType<typeof startScriptedServer>>;

beforeEach(async () => {
  // Updates arrive over a real socket, at moments that no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startScriptedServer();
  jest.mocked(serverUrl).mockReturnValue(server.url);
  sign.mockReset().mockResolvedValue(PROOF);
  Object.assign(server.rest, {
    'GET /health': () => ({ status: 'ok', mode: 'sandbox' }),
    'GET /me': () => ME,
    'GET /wallet': () => walletOf('100.000000'),
    'GET /recipients': () => [],
    'GET /sync': () => ({ cursor: 'first', messages: [], cards: [], hasGap: false }),
    'GET /messages': () => ({ items: [], cards: [], next: null }),
  });
  await saveSession('token');
});

afterEach(async () => {
  cleanup();
  await signOut();
  queryClient.clear();
  useSessionStore.setState({ isRestored: false });
  network.set(true);
  await server.stop();
});

function Connected() {
  useConnection();
  return <ChatScreen />;
}

function App() {
  const isSignedIn = useIsSignedIn();
  return useBoot() && isSignedIn && <Connected />;
}

export function launch() {
  render(
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <App />
    </PersistQueryClientProvider>,
  );
}

export async function openChat() {
  launch();
  await waitFor(() => expect(useConnectionStore.getState().socket).toBe('ready'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export async function openChatWith(card) {
  server.rest['GET /messages'] = () => ({
    items: [messageOf(1, { cardId: card.id })],
    cards: [card],
    next: null,
  });
  server.rest[`GET /cards/${card.id}`] = () => card;
  await openChat();
  await screen.findByTestId('action-card');
}

export const button = (name: string) => screen.getByRole('button', { name });
export const tap = (name: string) => fireEvent.press(button(name));
export const setOnline = (isConnected: boolean) => act(() => network.set(isConnected));

export function say(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  tap('Send message');
}
