import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import theme from './tailwind.config';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  css: { postcss: { plugins: [tailwind(theme)] } },
  build: { chunkSizeWarningLimit: 1000 },
});
