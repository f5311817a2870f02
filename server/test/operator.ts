import {
  CONSOLE_API,
  type Case,
  type CaseKind,
  type OperatorSignIn,
  type Page,
  type Problem,
  type StoreProduct,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { URI, type TOTP } from 'otpauth';
import { addOperator } from '../src/features/operators/operators.service';
import { ensureStore } from '../src/features/store/stores.service';
import { Caller, type Access } from './client';
import type { World } from './world';

type Venue = Pick<World, 'url' | 'deps'> & Partial<Pick<World, 'idle'>>;

/** An operator made as the command makes one, who acts only through the console's API. */
export class TestOperator extends Caller {
  cookie = '';

  constructor(
    private readonly world: Venue,
    readonly email: string,
    readonly password: string,
    readonly authenticator: TOTP,
    readonly storeId: string | null,
  ) {
    super();
  }

  /** Of the store with this name, or else of compliance. Not signed in yet. */
  static async add(world: Venue, storeName?: string): Promise<TestOperator> {
    const { deps } = world;
    const email = `${randomUUID()}@example.com`;
    const storeId = storeName ? await ensureStore(deps.db, storeName) : null;
    const made = await addOperator(deps, deps.db, {
      email,
      role: storeId ? 'store' : 'compliance',
      storeId,
    });
    if (!made) throw new Error('The email is taken');
    return new TestOperator(
      world,
      email,
      made.password,
      URI.parse(made.authenticatorUri) as TOTP,
      storeId,
    );
  }

  static async signedIn(world: Venue, storeName?: string): Promise<TestOperator> {
    const operator = await TestOperator.add(world, storeName);
    await operator.signIn();
    return operator;
  }

  get attempt(): OperatorSignIn {
    const code = this.authenticator.generate({ timestamp: this.world.deps.clock.now().getTime() });
    return { email: this.email, password: this.password, code };
  }

  /** Returns the refusal's code, or `ok`. */
  async signIn(overrides: Partial<OperatorSignIn> = {}): Promise<string> {
    const response = await fetch(`${this.world.url}${CONSOLE_API}/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...this.attempt, ...overrides }),
    });
    const body = (await response.json()) as Problem;
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return response.ok ? 'ok' : body.code;
  }

  protected get access(): Access {
    return { url: this.world.url + CONSOLE_API, headers: { cookie: this.cookie } };
  }

  async cases(kind: CaseKind, status = 'open'): Promise<Case[]> {
    return (await this.ok<Page<Case>>('GET', `/cases?kind=${kind}&status=${status}`)).items;
  }

  async decide(item: Case | undefined, outcome: string, more: object = {}): Promise<string> {
    const decision = { outcome, reason: 'Looked into it', ...more };
    const result = await this.outcome('POST', `/cases/${item?.id}/decision`, decision);
    await this.world.idle?.();
    return result;
  }

  judgeStore({ storeId }: TestOperator, isVerified = true): Promise<string> {
    return this.outcome('POST', `/stores/${storeId}/verdict`, {
      isVerified,
      reason: 'Papers seen',
    });
  }

  list(overrides: object = {}): Promise<StoreProduct> {
    const draft = { title: 'Café', description: '', priceUsd: '10', stock: 5, isListed: true };
    return this.ok('POST', '/products', { ...draft, ...overrides });
  }
}
