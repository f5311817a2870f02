import { Refusal } from '@ama/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { button, openChatWith, PROOF, server, setOnline, sign, tap } from '@/test/chat-harness';
import { CARD_ID, cardOf, inSeconds, walletOf } from '@/test/samples';

const paid = () =>
  cardOf({ status: 'completed', revision: 3, railRef: 'SPEI123', endedAt: inSeconds(0) });
const answerWith =
  (card) =>
  ({ requestId }) => [{ type: 'card.updated', card, requestId }];
const refuseWith =
  (code) =>
  ({ requestId }) => [{ type: 'error', requestId, code }];
const requoted = () =>
  cardOf({ revision: 2 }, { version: 2, fxRate: '18', receiveAmount: '900.00' });

describe('approving', () => {
  it('shows the terms and not the payload, signs them as they came, and pays once', async () => {
    const card = cardOf({ counterparty: { type: 'bank', name: 'Someone else', account: '1' } });
    server.scripts['card.approve'] = answerWith(paid());
    await openChatWith(card);
    for (const text of [
      /Ana López/,
      '002010077777777771',
      'MX$918.50',
      'US$50.00',
      'US$0.13',
      'US$50.13',
      'US$1 = 18.37 MXN',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }

    tap('Approve');
    tap('Approve');

    expect(await screen.findByText('SPEI123')).toBeOnTheScreen();
    expect(sign.mock.calls.map(([terms]) => terms)).toEqual([card.terms]);
    expect(server.framesOf('card.approve')).toMatchObject([{ cardId: CARD_ID, proof: PROOF }]);
  });

  it('sends nothing after a cancelled or failed face check', async () => {
    await openChatWith(cardOf());
    sign.mockResolvedValueOnce(null).mockRejectedValueOnce(new Refusal('invalid_proof'));
    tap('Approve');
    await waitFor(() => expect(button('Approve')).toBeEnabled());
    tap('Approve');

    expect(await screen.findByText(/could not confirm/)).toBeOnTheScreen();
    expect(server.framesOf('card.approve')).toEqual([]);
  });

  it('never lets a late event reopen a paid card', async () => {
    await openChatWith(cardOf());
    server.push({ type: 'card.updated', card: paid() });
    server.push({ type: 'card.updated', card: cardOf({ revision: 2 }) });
    server.rest['GET /wallet'] = () => walletOf('49.879999');
    server.push({ type: 'changed', topics: ['wallet'] });

    expect(await screen.findByText('US$49.87')).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });
});

describe('quotes', () => {
  it('refreshes one with under five seconds left before any face check', async () => {
    server.rest[`POST /cards/${CARD_ID}/refresh`] = requoted;
    await openChatWith(cardOf({}, { quoteExpiresAt: inSeconds(4) }));
    tap('Approve');

    expect(await screen.findByText('They get: MX$918.50 → MX$900.00')).toBeOnTheScreen();
    expect(sign).not.toHaveBeenCalled();
  });

  it.each(['quote_expired', 'terms_changed'])(
    'shows what changed after %s, and asks again',
    async (code) => {
      server.rest[`POST /cards/${CARD_ID}/refresh`] = requoted;
      server.scripts['card.approve'] = refuseWith(code);
      await openChatWith(cardOf());
      tap('Approve');

      expect(await screen.findByText(/Check what changed/)).toBeOnTheScreen();
      expect(button('Approve')).toBeEnabled();
      expect(server.framesOf('card.approve')).toHaveLength(1);
    },
  );

  it('expires a card by the server’s clock', async () => {
    await openChatWith(cardOf());
    server.push({ type: 'clock', serverTime: inSeconds(601) });
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });
});

describe('a card that cannot be paid yet', () => {
  it('asks for a missing amount with no default, and names a bad one', async () => {
    server.rest[`PATCH /cards/${CARD_ID}`] = () => cardOf({ revision: 2 });
    await openChatWith(cardOf({ status: 'draft', terms: null, blockedBy: 'amount_required' }));
    expect(screen.getByLabelText('How much?')).toHaveDisplayValue('');
    expect(button('Approve')).toBeDisabled();

    fireEvent.changeText(screen.getByLabelText('How much?'), '-5');
    tap('See the total');
    expect(await screen.findByText(/above zero/)).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('How much?'), '50');
    tap('See the total');
    expect(await screen.findByText('US$50.13')).toBeOnTheScreen();
  });

  it('unblocks by itself when a top-up covers it', async () => {
    server.rest['GET /wallet'] = () => walletOf('10.000000');
    server.rest[`POST /cards/${CARD_ID}/refresh`] = requoted;
    await openChatWith(
      cardOf({ blockedBy: 'insufficient_balance', blockedParams: { shortUsd: '40.13' } }),
    );
    expect(screen.getByText('Insufficient balance. You need US$40.13 more.')).toBeOnTheScreen();
    expect(button('Approve')).toBeDisabled();

    server.rest['GET /wallet'] = () => walletOf('50.130000');
    server.push({ type: 'changed', topics: ['wallet'] });
    await waitFor(() => expect(button('Approve')).toBeEnabled());
  });
});

describe('a bad connection', () => {
  it('disables Approve offline, and sends a Decline on reconnecting', async () => {
    server.scripts['card.decline'] = answerWith(cardOf({ status: 'withdrawn', revision: 2 }));
    await openChatWith(cardOf());
    setOnline(false);
    expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
    expect(button('Approve')).toBeDisabled();

    tap('Decline');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(server.framesOf('card.decline')).toEqual([]);

    setOnline(true);
    await waitFor(() =>
      expect(server.framesOf('card.decline')).toMatchObject([{ cardId: CARD_ID }]),
    );
  });

  it('shows the payment when another device approved before the Decline arrived', async () => {
    server.scripts['card.decline'] = refuseWith('card_not_open');
    await openChatWith(cardOf());
    server.rest[`GET /cards/${CARD_ID}`] = paid;
    tap('Decline');
    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('drops a signature made while the network went', async () => {
    await openChatWith(cardOf());
    let recognise;
    sign.mockReturnValue(new Promise((resolve) => (recognise = resolve)));
    tap('Approve');
    setOnline(false);
    recognise(PROOF);
    await screen.findByText(/could not reach the server/);

    setOnline(true);
    await waitFor(() => expect(server.framesOf('auth')).toHaveLength(2));
    expect(server.framesOf('card.approve')).toEqual([]);
  });

  it.each([
    ['went through', paid, 'Completed'],
    ['never arrived', cardOf, /did not arrive/],
  ])('finds out that an unanswered approval %s', async (_, stored, shown) => {
    server.scripts['card.approve'] = () => ['drop'];
    await openChatWith(cardOf());
    server.rest[`GET /cards/${CARD_ID}`] = () => stored();
    server.scripts.auth = () => [];
    tap('Approve');

    expect(await screen.findByText(/checking whether/)).toBeOnTheScreen();
    await waitFor(() => expect(server.framesOf('auth')).toHaveLength(2));
    server.push({ type: 'ready', serverTime: inSeconds(0) });
    expect(await screen.findByText(shown)).toBeOnTheScreen();
    expect(server.framesOf('card.approve')).toHaveLength(1);
  });
});
