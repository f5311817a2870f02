import { CLOSE_SIGNED_OUT } from '@ama/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { button, launch, openChat, say, server, tap } from '@/test/chat-harness';
import { loadSession } from '@/lib/saved-session';
import { network } from '@/test/network';
import { messageOf } from '@/test/samples';
import storedCache from '@/test/stored-cache-v1.json';

const replyTo = ({ requestId, text }, changes = {}) => ({
  type: 'reply',
  requestId,
  asked: messageOf(1, { requestId, role: 'user', text }),
  message: messageOf(2, { requestId, ...changes }),
});

const pageOf = (seqs, next = null) => ({
  items: seqs.map((seq) => messageOf(seq)),
  cards: [],
  next,
});
const shownTexts = () => screen.getAllByText(/^Message \d+$/).map(({ props }) => props.children);

describe('talking', () => {
  it('shows steps and streamed words, then the stored reply with its chips', async () => {
    server.scripts.message = ({ requestId }) => [
      { type: 'reply.step', requestId, step: 'Looking it up' },
      { type: 'reply.delta', requestId, text: 'Dollars ' },
      { type: 'reply.delta', requestId, text: 'or' },
    ];
    await openChat();
    say('send 50');
    expect(await screen.findByText('Dollars or')).toBeOnTheScreen();
    expect(screen.getByText('Looking it up')).toBeOnTheScreen();

    const chips = [{ label: 'Pesos', text: 'in pesos' }];
    server.push(replyTo(server.framesOf('message')[0], { text: 'Dollars or pesos?', chips }));
    await screen.findByText('Dollars or pesos?');
    expect(screen.getAllByTestId('member-message')).toHaveLength(1);

    tap('Pesos');
    await waitFor(() =>
      expect(server.framesOf('message')[1]).toMatchObject({ text: 'in pesos', language: 'en' }),
    );
  });

  it('keeps a message whose answer was lost, and retries it under the same id', async () => {
    server.scripts.message = () => ['drop'];
    await openChat();
    say('balance');
    await screen.findByText(/could not reach the server/);
    await waitFor(() => expect(server.framesOf('auth')).toHaveLength(2));
    await waitFor(() => expect(button('Try again')).toBeEnabled());

    server.scripts.message = (frame) => [replyTo(frame)];
    tap('Try again');
    await screen.findByText('Message 2');
    const [first, second] = server.framesOf('message');
    expect(second).toEqual(first);
  });

  it('refuses an overlong message by name, and keeps what was typed', async () => {
    await openChat();
    say('a'.repeat(4001));
    expect(screen.getByText(/limit is 4,000/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message').props.value).toHaveLength(4001);
  });
});

describe('reconnecting', () => {
  it('signs in by frame, then fetches what it missed since its cursor', async () => {
    server.rest['GET /messages'] = () => pageOf([2, 1]);
    await openChat();
    server.rest['GET /sync'] = (query) => ({
      cursor: 'second',
      messages: query.get('after') === 'first' ? [messageOf(2), messageOf(3)] : [],
      cards: [],
      hasGap: false,
    });
    server.closeSockets();

    await screen.findByText('Message 3');
    expect(shownTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
    expect(server.framesOf('auth').map(({ token }) => token)).toEqual(['token', 'token']);
  });

  it('starts afresh after a gap, and pages back without a hole', async () => {
    server.rest['GET /messages'] = () => pageOf([1]);
    await openChat();
    server.rest['GET /sync'] = () => ({ cursor: 'second', messages: [], cards: [], hasGap: true });
    server.rest['GET /messages'] = (query) =>
      query.get('before') === '3' ? pageOf([2, 1]) : pageOf([4, 3], 3);
    server.closeSockets();

    await screen.findByText('Message 4');
    expect(shownTexts()).toEqual(['Message 3', 'Message 4']);
    tap('Earlier messages');
    await screen.findByText('Message 1');
    expect(shownTexts()).toHaveLength(4);
  });

  it('forgets the token and the stored chat when the server ends the session', async () => {
    server.rest['GET /messages'] = () => pageOf([1]);
    await openChat();
    await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain('Message 1'));
    server.closeSockets(CLOSE_SIGNED_OUT);

    await waitFor(async () => expect(await loadSession()).toBeNull());
    await waitFor(async () =>
      expect((await AsyncStorage.getItem('cache')) ?? '').not.toMatch(/Message 1|Rivera/),
    );
  });
});

describe('the stored cache', () => {
  async function launchOffline(cache) {
    network.set(false);
    await AsyncStorage.setItem('cache', JSON.stringify(cache));
    launch();
  }

  it('opens this release’s fixture with no network', async () => {
    await launchOffline(storedCache);
    expect(await screen.findByText('send $50 to Ana')).toBeOnTheScreen();
    expect(screen.getByTestId('balance')).toHaveTextContent('US$49.87');
    expect(screen.getByTestId('card-total')).toHaveTextContent('US$50.13');
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('drops a cache of another version, and keeps the session', async () => {
    await launchOffline({ ...storedCache, buster: '0' });
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(await loadSession()).toEqual({ token: 'token' });
  });
});
