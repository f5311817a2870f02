import { foldText } from '@ama/contract';
import { z } from 'zod';
import { html } from '../shell/html';
import { page } from '../shell/page';
import type { App, Sandbox } from '../shell/part';
import { SAMPLE_PAGES } from './sample-pages';

const LABELS = { en: 'Sample', es: 'Muestra', pt: 'Amostra' };

const querySchema = z.object({ q: z.string(), language: z.enum(['en', 'es', 'pt']).catch('en') });

const wordsOf = (text: string): string[] => foldText(text).match(/[a-z]{3,}/g) ?? [];

/** Answers as SearXNG's JSON API does, from a handful of pages that say that they are samples. */
export function serveSearch(app: App, sandbox: Sandbox): void {
  app.get('/searxng/search', ({ query }) => {
    const { q, language } = querySchema.parse(query);
    const asked = wordsOf(q);
    const results = SAMPLE_PAGES.map((sample, index) => ({
      url: `${sandbox.url}/samples/${index}?language=${language}`,
      title: `[${LABELS[language]}] ${sample[language][0]}`,
      content: sample[language][1],
      score: wordsOf(sample.keywords).filter((word) => asked.includes(word)).length,
    }));
    return {
      query: q,
      results: results.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score),
    };
  });

  app.get('/samples/:index', ({ params, query }, reply) => {
    const { index } = z.object({ index: z.coerce.number() }).parse(params);
    const { language } = querySchema.omit({ q: true }).parse(query);
    const [title, content] = SAMPLE_PAGES[index]?.[language] ?? [];
    if (!title) return reply.callNotFound();
    const note =
      'A page of the sandbox’s sample index, not of the web. Set SEARCH_URL to search the web.';
    return reply.type('text/html').send(
      page(
        title,
        html`<p lang="${language}">${content}</p>
          <p class="quiet">${note}</p>`,
      ),
    );
  });
}
