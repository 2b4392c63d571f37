import { boolean, object, string } from 'yup';

import { SECOND } from '@/domain/core/time';

import { createGraph, type Access, type MetaConfig } from './graph';

const WEBHOOK_FIELDS = 'messages,message_echoes,message_deliveries';

// A name is looked up while Meta waits, for five seconds at most, for its webhook to be answered.
const NAME_TIMEOUT = 1.5 * SECOND;

const successSchema = object({ success: boolean().isTrue().required() });

interface Reply {
  personId: string;
  text: string;
  /** Comes back in the message's echo. */
  reference: string;
}

export function createMessenger(config: MetaConfig) {
  const graph = createGraph('Messenger', config);
  return {
    async subscribe({ id, token }: Access) {
      const query = { subscribed_fields: WEBHOOK_FIELDS };
      await graph.ask(
        { method: 'POST', path: `${id}/subscribed_apps`, token, query },
        successSchema,
      );
    },

    async unsubscribe({ id, token }: Access) {
      await graph.ask({ method: 'DELETE', path: `${id}/subscribed_apps`, token }, successSchema);
    },

    async readName({ token }: Access, personId: string): Promise<string> {
      const call = { path: personId, token, query: { fields: 'name' }, timeout: NAME_TIMEOUT };
      return (await graph.ask(call, object({ name: string().default('') }))).name;
    },

    /** Returns Meta's id for the message. */
    async send({ id, token }: Access, { personId, text, reference }: Reply): Promise<string> {
      const body = {
        recipient: { id: personId },
        messaging_type: 'RESPONSE',
        message: { text, metadata: reference },
      };
      const sent = await graph.ask(
        { method: 'POST', path: `${id}/messages`, token, body, isOnce: true },
        object({ message_id: string().required() }),
      );
      return sent.message_id;
    },
  };
}
