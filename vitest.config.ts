import { defineConfig } from 'vitest/config';

const { SHARED_DIR, SERVICES } = process.env;

export default defineConfig({
  test: {
    include: ['{contract,assistant,server,sandbox,console,scripts,simulation}/**/*.test.ts'],
    exclude: [
      '**/node_modules/**',
      // These need the standards' own files, and real servers.
      ...(SHARED_DIR ? [] : ['**/*.shared.test.ts']),
      ...(SERVICES ? [] : ['**/*.services.test.ts']),
    ],
    // Loading the server costs more than most files take to run, so a worker loads it once.
    isolate: false,
    // The default leaves a core free, which on two cores is half of them.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
