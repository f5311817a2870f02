import type { Deps } from '../server/src/cards';
import { createTasks } from '../server/src/platform/tasks';
import type { Dice } from './dice';
import type { Town } from './town';

const fail = (): Promise<never> => Promise.reject(new Error('The network is down'));
const acknowledge = (): Promise<Response> => Promise.resolve(new Response('{}'));
const complete: typeof fetch = async (url, init) => {
  const response = await fetch(url, init);
  await response.clone().arrayBuffer();
  return response;
};

const CALLS = {
  clear: complete,
  down: fail,
  answerLost: (url, init) => complete(url, init).then(fail),
  erring: () => Promise.resolve(new Response('{}', { status: 503 })),
} satisfies Record<string, typeof fetch>;

const noticesIn = ({
  heldNotices,
}: Town): Record<'clear' | 'lost' | 'repeated' | 'held', typeof fetch> => ({
  clear: complete,
  lost: acknowledge,
  repeated: async (url, init) => (await Promise.all([complete(url, init), complete(url, init)]))[0],
  held(url, init) {
    heldNotices.push(() => complete(url, { ...init, signal: null }));
    return acknowledge();
  },
});

/** Decides what happens, for one whole step, to our calls and to the providers' notices. */
export function drawWeather(town: Town, dice: Dice): string {
  const calls = dice.weighted({ clear: 22, down: 1, answerLost: 2, erring: 1 });
  const notices = dice.weighted({ clear: 6, lost: 1, repeated: 1, held: 2 });
  Object.assign(town.world.network, {
    toProviders: CALLS[calls],
    toServer: noticesIn(town)[notices],
  });
  return `calls ${calls}, notices ${notices}`;
}

export function clearSkies({ world }: Town): void {
  Object.assign(world.network, { toProviders: complete, toServer: complete });
}

/** Delivers the notices that were held back, the latest first. */
export async function deliverHeldNotices({ heldNotices, world }: Town): Promise<void> {
  for (const deliver of heldNotices.splice(0).reverse()) {
    await deliver();
    await world.idle();
  }
}

/**
 * Runs `work` on a server that dies: right after its commit, or at one of its calls to a provider,
 * before or after the provider acts. The call never returns, so no error handler gets to tidy up.
 */
export async function onDyingServer(
  { world }: Town,
  dice: Dice,
  work: (deps: Deps) => Promise<unknown>,
): Promise<void> {
  const tasks = createTasks(world.deps.log, false);
  if (dice.chance(25)) tasks.soon = () => undefined;
  let callsLeft = dice.pick([0, 0, 0, 0, 1, 2]);
  const doesProviderAct = dice.chance(60);
  await new Promise<unknown>((die, reject) => {
    const lastCalls: typeof fetch = async (url, init) => {
      if (callsLeft-- > 0) return complete(url, init);
      if (doesProviderAct) await complete(url, init);
      return new Promise(() => die(undefined));
    };
    work({ ...world.deps, tasks, fetch: lastCalls })
      .then(() => tasks.idle())
      .then(die, reject);
  });
}
