import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  css: {
    postcss: {
      plugins: [tailwind(fileURLToPath(new URL('./tailwind.config.ts', import.meta.url)))],
    },
  },
  build: { chunkSizeWarningLimit: 1000 },
});
