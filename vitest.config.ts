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
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
