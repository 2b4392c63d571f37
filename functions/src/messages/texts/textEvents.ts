import { Router } from 'express';

import { isId } from '@/domain/core/fields';
import { formatPhone, parsePhone } from '@/domain/core/phone';
import { truncate } from '@/domain/core/text';
import { keywordIn } from '@/domain/messages/keywords';

import { atomically } from '../../core/changes';
import type { Server, Tenant } from '../../core/server';
import { findTenant, findTenantByNumber } from '../../core/tenants';
import { idFrom } from '../../core/tokens';
import { readAddress } from '../../intake/addresses';
import { recordOwnChoice } from '../../intake/optOuts';
import { connected } from '../../providers/providerError';
import { TELEPHONY, type TextEvent } from '../../providers/telephony';
import { receiveMessage } from '../inbound/receive';
import { outboundMessages, queueMessage } from '../outbound/queue';
import { recordOutcome } from '../outbound/status';
import { parseTextReference } from './sendText';

type ReceivedText = Extract<TextEvent, { type: 'text.received' }>;
type TextStatus = Extract<TextEvent, { type: 'text.status' }>;

function helpText({ workspace }: Tenant, businessNumber: string): string {
  const phone = formatPhone(businessNumber, workspace.country);
  return `${workspace.name}: for help, reply here or call ${phone}. Reply STOP to opt out.`;
}

async function receiveText(server: Server, text: ReceivedText) {
  const tenant = await findTenantByNumber(server, text.to);
  // A short code or a named sender is nobody whom the business could answer.
  const phone = tenant && parsePhone(text.from, tenant.workspace.country);
  if (!tenant || !phone) return;

  const keyword = keywordIn(text.text);
  if (keyword === 'stop' || keyword === 'start') {
    await atomically(tenant, async (changes) => {
      const choice = { isOut: keyword === 'stop', at: text.at };
      await recordOwnChoice(tenant, changes, await readAddress(tenant, 'sms', phone), choice);
    });
  }
  await atomically(tenant, async (changes) => {
    const contact = await receiveMessage(tenant, changes, {
      providerId: text.id,
      channel: 'sms',
      address: phone,
      sender: { source: 'Text message', phone },
      body: text.text.trim(),
      attachmentNames: Array.from({ length: text.mediaCount }, () => 'Picture or file'),
      createdAt: text.at,
      isKeyword: keyword !== null,
    });
    if (keyword !== 'help' || !contact || contact.smsOptOut) return;
    queueMessage(tenant, changes, {
      id: idFrom('help', text.id),
      contactId: contact.id,
      channel: 'sms',
      address: phone,
      body: helpText(tenant, text.to),
      origin: { kind: 'help' },
    });
  });
}

async function recordTextStatus(server: Server, { reference, status, reason }: TextStatus) {
  const { workspaceId, messageId, attempt } = parseTextReference(reference);
  const tenant = await findTenant(server, workspaceId);
  if (!tenant || !isId(messageId)) return;
  await recordOutcome(tenant, outboundMessages(tenant).doc(messageId), attempt, {
    status,
    reason:
      status === 'failed' ? truncate(reason || 'The carrier could not deliver it', 300) : null,
  });
}

export function textEventRoutes(server: Server) {
  return Router().post('/hooks/texts', async (request, response) => {
    const event = connected(server.providers.telephony, TELEPHONY).readTextEvent(request);
    if (event?.type === 'text.received') await receiveText(server, event);
    if (event?.type === 'text.status') await recordTextStatus(server, event);
    response.sendStatus(204);
  });
}
