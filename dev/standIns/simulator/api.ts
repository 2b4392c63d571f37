import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { boolean, object, string, ValidationError } from 'yup';

import { parseBodies } from '../../server/http';
import type { Faults } from '../core/faults';
import type { SentLog } from '../core/sentLog';
import type { Correspondent } from '../email/correspondent';
import { DEMO_NUMBER } from '../telephony/numbers';
import type { Texts } from '../telephony/texts';
import { faultSchema } from './faultsPanel';

const textSchema = object({
  from: string().required(),
  to: string().default(DEMO_NUMBER),
  text: string().defined(),
});

const refusalSchema = object({ to: string().required(), refuse: boolean().default(true) });

/** The app's browser preview is served from another port. */
export const allowOtherOrigins: RequestHandler = (request, response, next) => {
  response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};

const explain: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(ValidationError.isError(error) ? 400 : 502).json({ error: error.message });
};

interface Parts {
  sent: SentLog;
  faults: Faults;
  texts: Texts;
  email: Correspondent & Record<'refuse' | 'accept', (address: string) => void>;
}

/** What the simulator page can do, for scripts and for tests in another process. */
export function simulatorApi({ sent, faults, texts, email }: Parts) {
  const api = Router();

  api.post('/email', express.raw({ type: () => true, limit: '64mb' }), (request, response) => {
    if (!request.body?.length) throw new ValidationError('Send the raw message as the body');
    email.receiveRaw(request.body);
    response.json({ ok: true });
  });

  api.use(parseBodies());

  api.get('/sent', ({ query: { to } }, response) => {
    // A phone's "+" arrives as a space unless it was escaped.
    response.json(typeof to === 'string' ? sent.to(to.replaceAll(' ', '+')) : sent.all());
  });

  api.post('/sms', async (request, response) => {
    await texts.receiveText(textSchema.validateSync(request.body));
    response.json({ ok: true });
  });

  api.post('/faults', (request, response) => {
    const { provider, fault, times } = faultSchema.validateSync(request.body);
    faults.set(provider, fault, { times });
    response.json({ ok: true });
  });

  api.post('/refusals', (request, response) => {
    const { to, refuse } = refusalSchema.validateSync(request.body);
    const provider = to.includes('@') ? email : texts;
    if (refuse) provider.refuse(to);
    else provider.accept(to);
    response.json({ ok: true });
  });

  return api.use(explain);
}
