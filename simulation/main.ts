import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openRunner } from './run';

const SHOWN_VIOLATIONS = 20;

const count = z.coerce.number().int().positive();
const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  steps: count.default(1000),
  seeds: count.default(1),
});

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { seed: text, steps: text, seeds: text }, strict: false });
const { data: options, error } = optionsSchema.strict().safeParse(values);
if (!options) {
  console.error(
    `${z.prettifyError(error)}\nUsage: npm run simulate -- --seed N --steps N [--seeds K]`,
  );
  process.exit(2);
}

const runner = await openRunner();
process.once('exit', runner.close);
const totals: Record<string, number> = {};
for (let seed = options.seed; seed < options.seed + options.seeds; seed += 1) {
  const startedMs = performance.now();
  const { violations, endings, record } = await runner.run(seed, options.steps);
  const seconds = ((performance.now() - startedMs) / 1000).toFixed(1);
  console.log(
    `Seed ${seed}: ${options.steps} steps, ${violations.length} violations, record ${record}, ${seconds} s`,
  );
  for (const violation of violations.slice(0, SHOWN_VIOLATIONS)) console.log(`  ${violation}`);
  for (const [ending, cards] of Object.entries(endings))
    totals[ending] = (totals[ending] ?? 0) + cards;
  if (violations.length > 0) {
    console.log(`  Replay: npm run simulate -- --seed ${seed} --steps ${options.steps}`);
    process.exitCode = 1;
  }
}
console.table(totals);
