import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { Toaster } from 'sonner';
import { App } from './App';
import './index.css';
import { reader } from './lib/i18n';
import { queryClient } from './lib/query';

document.documentElement.lang = reader.language;

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/console">
        <App />
      </BrowserRouter>
      <Toaster position="bottom-right" theme="system" />
    </QueryClientProvider>
  </StrictMode>,
);
