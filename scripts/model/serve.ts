import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { Engine } from './engine';

const requestSchema = z.object({
  messages: z.array(
    z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }),
  ),
  max_tokens: z.number().int().positive().default(512),
  temperature: z.number().default(0),
  stream: z.boolean().default(false),
  response_format: z.object({ json_schema: z.object({ schema: z.unknown() }) }).optional(),
});

async function complete(
  engine: Engine,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const asked = requestSchema.parse(await json(request));
  const hangUp = new AbortController();
  response.on('close', () => hangUp.abort());
  response.setHeader('content-type', asked.stream ? 'text/event-stream' : 'application/json');
  const emit = (choice: object): void => {
    if (asked.stream) response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
  };

  const { text, finishReason } = await engine({
    messages: asked.messages,
    jsonSchema: asked.response_format?.json_schema.schema,
    maxTokens: asked.max_tokens,
    temperature: asked.temperature,
    signal: hangUp.signal,
    onDelta: (content) => emit({ delta: { content } }),
  });
  emit({ delta: {}, finish_reason: finishReason });
  const choice = { message: { role: 'assistant', content: text }, finish_reason: finishReason };
  response.end(asked.stream ? 'data: [DONE]\n\n' : JSON.stringify({ choices: [choice] }));
}

/** The one call of the OpenAI API that the assistant makes: `POST /v1/chat/completions`. */
export function createModelServer(engine: Engine): Server {
  return createServer((request, response) => {
    // Browsers name an origin. No web page has any business with this port.
    if (request.url !== '/v1/chat/completions' || request.headers.origin) {
      response.writeHead(404).end();
      return;
    }
    complete(engine, request, response).catch((error: unknown) => {
      if (!response.headersSent) response.writeHead(error instanceof z.ZodError ? 400 : 500);
      response.end();
    });
  });
}
