import { cardOf, messageOf } from '@/test/samples';
import { isStored, serializeCache } from './stored-cache';

const queryOf = (queryKey, data) => ({ queryKey, state: { data, status: 'error', error: {} } });

it('stores the tail of a long chat, and only the cards that it shows or that are open', () => {
  const messages = Array.from({ length: 10_000 }, (_, at) =>
    messageOf(at + 1, { cardId: `${at + 1}` }),
  );
  const queries = [
    queryOf(['thread'], { messages, next: null, cursor: 'now' }),
    queryOf(['cards', '1'], cardOf({ id: '1', status: 'completed' })),
    queryOf(['cards', '2'], cardOf({ id: '2' })),
    queryOf(['cards', '9999'], cardOf({ id: '9999', status: 'completed' })),
  ];
  const [thread, ...cards] = JSON.parse(serializeCache({ clientState: { queries } })).clientState
    .queries;

  expect(thread.state).toMatchObject({ status: 'success', data: { next: 9901, cursor: 'now' } });
  expect(thread.state.data.messages).toEqual(messages.slice(-100));
  expect(cards.map(({ state }) => state.data.id)).toEqual(['2', '9999']);
});

it('keeps alerts and connections off the device', () => {
  expect(['alerts', 'connections', 'wallet'].filter((key) => isStored([key], {}))).toEqual([
    'wallet',
  ]);
});
