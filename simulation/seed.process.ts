import { seedEntropy } from './entropy';

const [seed = 1, steps = 1] = process.argv.slice(2).map(Number);
// PostgreSQL decides its own races, and each run there needs a database with a new name.
if (!process.env.TEST_DATABASE_URL) seedEntropy(seed);
const { simulate } = await import('./simulate');
const report = await simulate(seed, steps);
process.send?.(report, () => process.exit(0));
