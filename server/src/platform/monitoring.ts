import { Refusal } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { z } from 'zod';
import { PUBLIC, type Api } from './http';
import type { Platform } from './platform';
import { isSameSecret } from './secrets';

const healthSchema = z.object({
  status: z.literal('ok'),
  mode: z.enum(['sandbox', 'live']),
  sandboxUrl: z.string().nullable(),
});

function createMetrics({ realtime }: Platform): { registry: Registry; requests: Histogram } {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'sockets_open',
    help: 'Signed-in sockets on this server',
    registers: [registry],
    collect() {
      this.set(realtime.peers().length);
    },
  });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer, by route',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  return { registry, requests };
}

export function serveMonitoring(app: Api, platform: Platform): void {
  const { config, db } = platform;
  const { registry, requests } = createMetrics(platform);

  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    log.info({ ...labels, ms: Math.round(reply.elapsedTime) }, 'request');
  });

  app.get('/health', { config: PUBLIC, schema: { response: { 200: healthSchema } } }, () => ({
    status: 'ok' as const,
    mode: config.APP_MODE,
    sandboxUrl: config.APP_MODE === 'sandbox' ? (config.SANDBOX_URL ?? null) : null,
  }));

  app.get('/ready', { config: PUBLIC }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new Refusal('provider_unavailable');
    });
    return { status: 'ok' };
  });

  app.get('/metrics', { config: PUBLIC, schema: { hide: true } }, (request, reply) => {
    const given = request.headers.authorization ?? '';
    if (config.METRICS_TOKEN && !isSameSecret(given, `Bearer ${config.METRICS_TOKEN}`)) {
      throw new Refusal('unauthenticated');
    }
    void reply.type(registry.contentType);
    return registry.metrics();
  });

  app.get('/openapi.json', { config: PUBLIC }, () => app.swagger());
}
