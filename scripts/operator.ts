import { lineSchema, operatorEmailSchema } from '@ama/contract';
import { parseArgs } from 'node:util';
import type { Deps } from '../server/src/cards';
import { addOperator, removeOperator } from '../server/src/features/operators/operators.service';
import { ensureStore } from '../server/src/features/store/stores.service';
import { transact } from '../server/src/platform/db';
import { invocationOf } from './invocation';
import { fail } from './launch';
import { withDeps } from './with-deps';

const USAGE = `Usage:
  ${invocationOf('operator', 'add EMAIL --compliance')}
  ${invocationOf('operator', 'add EMAIL --store "Name of the store"')}
  ${invocationOf('operator', 'remove EMAIL')}`;

const add = (deps: Deps, email: string, storeName?: string): Promise<string> =>
  transact(deps.db, async (tx) => {
    const storeId = storeName ? await ensureStore(tx, storeName) : null;
    const role = storeId ? 'store' : 'compliance';
    const made = await addOperator(deps, tx, { email, role, storeId });
    if (!made)
      throw new Error(`${email} is an operator already. To reset them, remove them first.`);
    return [
      `Added ${email} as a ${role} operator. These are shown only once.`,
      `  Password       ${made.password}`,
      `  Authenticator  ${made.authenticatorUri}`,
    ].join('\n');
  });

async function remove(deps: Deps, email: string): Promise<string> {
  if (!(await removeOperator(deps, email))) throw new Error(`${email} is not an operator.`);
  return `Removed ${email} and ended their sessions.`;
}

async function run(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { compliance: { type: 'boolean', default: false }, store: { type: 'string' } },
  });
  const [verb, typedEmail, ...extra] = positionals;
  const email = operatorEmailSchema.safeParse(typedEmail).data;
  const store = lineSchema(80).safeParse(values.store).data;
  if (!email || extra.length > 0) throw new Error(USAGE);
  if (verb === 'remove') return withDeps((deps) => remove(deps, email));
  if (verb !== 'add' || values.compliance === Boolean(store)) throw new Error(USAGE);
  return withDeps((deps) => add(deps, email, store));
}

console.log(await run().catch(fail));
