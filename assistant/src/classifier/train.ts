import { writeFile } from 'node:fs/promises';
import { learnWeights } from './learn';
import { storeWeights } from './stored';

const weights = learnWeights();
const file = new URL('weights.json', import.meta.url);
await writeFile(file, `${JSON.stringify(storeWeights(weights), null, 2)}\n`);
console.log(`Stored ${weights.features.length} features for ${weights.labels.length} intents.`);
