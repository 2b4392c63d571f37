import { pipeline } from 'node:stream/promises';

import { Busboy } from '@fastify/busboy';
import type { Request } from 'express';

import { Refusal } from '@/domain/core/refusal';
import type { Typed } from '@/domain/pages/entry';

import { rawBodyOf } from '../core/http';

const isPlain = (value: unknown) => ['string', 'number', 'boolean'].includes(typeof value);

/** Of a repeated name, the last value that says anything counts. Files and objects are left out. */
function textsOf(pairs: [string, unknown][]): Typed {
  const texts = new Map<string, string>();
  for (const [name, sent] of pairs) {
    for (const text of [sent].flat().filter(isPlain).map(String)) {
      if (text.trim() || !texts.has(name)) texts.set(name, text);
    }
  }
  return Object.fromEntries(texts);
}

export function queryOf(request: Request): Typed {
  return textsOf(Object.entries(request.query));
}

async function readMultipart(request: Request) {
  const pairs: [string, string][] = [];
  try {
    const parser = new Busboy({ headers: { 'content-type': request.get('content-type') ?? '' } });
    parser.on('field', (name, value) => pairs.push([name, value]));
    await pipeline([rawBodyOf(request)], parser);
  } catch {
    throw new Refusal('invalid-argument', 'This form arrived damaged. Go back and send it again');
  }
  return pairs;
}

/** Cloud Functions parses an ordinary form and JSON, but leaves a multipart form as bytes. */
export async function readPostedFields(request: Request): Promise<Typed> {
  if (request.is('multipart/form-data')) return textsOf(await readMultipart(request));
  return request.is(['urlencoded', 'json']) ? textsOf(Object.entries(request.body ?? {})) : {};
}
