import { clipText, toOneLine, webSourceSchema, type Language, type WebSource } from '@ama/contract';
import { z } from 'zod';

const TIMEOUT_MS = 8000;
const MAX_RESULTS = 5;

const answerSchema = z.object({
  results: z.array(z.object({ url: z.string(), title: z.string(), content: z.string().nullish() })),
});

/** Null when the search engine gave no usable answer. */
export type WebSearch = (query: string, language: Language) => Promise<WebSource[] | null>;

/** SearXNG's JSON API. Only its result list is read: no page that it names is ever fetched. */
export function createWebSearch(baseUrl: string, request: typeof fetch): WebSearch {
  async function search(query: string, language: Language): Promise<WebSource[]> {
    // SearXNG reads a leading ! or : as a command, and "!!" as an order to redirect.
    const q = query.replace(/(?<!\S)[!:<]+/g, '');
    const params = new URLSearchParams({ q, language, format: 'json', safesearch: '1' });
    const response = await request(`${baseUrl.replace(/\/$/, '')}/search?${params.toString()}`, {
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return answerSchema
      .parse(await response.json())
      .results.map(({ url, title, content }) => ({
        url,
        title: clipText(toOneLine(title), 150),
        snippet: clipText(toOneLine(content ?? ''), 300),
      }))
      .filter((source) => webSourceSchema.safeParse(source).success)
      .slice(0, MAX_RESULTS);
  }
  return (query, language) => search(query, language).catch(() => null);
}
