import { createInterface } from 'node:readline';
import { readRequest } from '@ama/assistant';
import { checkAccount, countrySchema, languageSchema, readQr } from '@ama/contract';
import { z } from 'zod';

const requestSchema = z.object({
  text: z.string(),
  lang: languageSchema,
  country: countrySchema,
  contacts: z.array(z.string()).default([]),
});
const qrSchema = z.object({ payload: z.string() });
const accountSchema = z.object({
  country: z.string().optional(),
  kind: z.string(),
  typed: z.string(),
});

const READERS: Record<string, (line: unknown) => unknown> = {
  request(line) {
    const { text, lang, country, contacts } = requestSchema.parse(line);
    return readRequest(text, { language: lang, country, contacts });
  },
  qr: (line) => readQr(qrSchema.parse(line).payload),
  account(line) {
    const { kind, typed, country } = accountSchema.parse(line);
    return checkAccount(kind, typed, country);
  },
};

const read = READERS[process.argv[2] ?? ''];
if (!read) {
  console.error('Usage: npm run -s read -- request|qr|account < lines.jsonl');
  process.exit(2);
}

// A bad line gets an answer too, so that line n of the output always belongs to line n of the input.
for await (const line of createInterface({ input: process.stdin })) {
  if (!line.trim()) continue;
  try {
    console.log(JSON.stringify(read(JSON.parse(line))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.log(JSON.stringify({ error: reason }));
    process.exitCode = 1;
  }
}
