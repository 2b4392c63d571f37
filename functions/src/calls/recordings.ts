import { Router, type Request, type Response } from 'express';
import pMap from 'p-map';

import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';

import { collection, doc, pagesOf, readData } from '../core/documents';
import type { Caller, Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { idFrom, isSameSecret, sign } from '../core/tokens';
import { connected } from '../providers/providerError';
import { TELEPHONY } from '../providers/telephony';

const LINK_LIFETIME = 15 * MINUTE;
const DELETIONS_AT_ONCE = 10;

type LinkParts = Record<'workspaceId' | 'callId' | 'memberId' | 'expiresAt' | 'signature', string>;

async function readRecordingId(tenant: Tenant, callId: string): Promise<string> {
  const recording = (await readData(doc(tenant, 'calls', callId)))?.recording;
  if (!recording) throw new Refusal('not-found', 'This call has no recording');
  return recording.id;
}

/** A player cannot sign in, so its link says which member asked, and soon runs out. */
export async function getRecordingLink(caller: Caller, { callId }: InputOf<'getRecordingLink'>) {
  connected(caller.providers.voice, TELEPHONY);
  await readRecordingId(caller, callId);
  const expiresAt = String(caller.now() + LINK_LIFETIME);
  const parts = [caller.workspace.id, callId, caller.member.id, expiresAt];
  const signature = sign(caller, 'recording', ...parts);
  return { url: [caller.settings.publicUrl, 'v', ...parts, signature].join('/') };
}

async function admitListener(server: Server, link: LinkParts): Promise<Tenant> {
  const { workspaceId, callId, memberId, expiresAt, signature } = link;
  const expected = sign(server, 'recording', workspaceId, callId, memberId, expiresAt);
  const isValid = isSameSecret(signature, expected) && server.now() < Number(expiresAt);
  const tenant = isValid ? await findTenant(server, workspaceId) : null;
  const member = tenant && (await readData(doc(tenant, 'members', memberId)));
  if (tenant && member?.status === 'active') return tenant;
  throw new Refusal('permission-denied', 'Open this voicemail in Tendril to hear it');
}

/** An iPhone plays nothing from a server that ignores ranges. */
function sendAskedRange(request: Request, response: Response, bytes: Buffer) {
  const ranges = request.range(bytes.length);
  if (ranges === -1) {
    return response.status(416).set('Content-Range', `bytes */${bytes.length}`).end();
  }
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) return response.send(bytes);
  return response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`)
    .send(bytes.subarray(range.start, range.end + 1));
}

export function recordingRoutes(server: Server) {
  const path = '/v/:workspaceId/:callId/:memberId/:expiresAt/:signature';
  return Router().get(path, async (request, response) => {
    const tenant = await admitListener(server, request.params);
    const id = await readRecordingId(tenant, request.params.callId);
    const { type, bytes } = await connected(server.providers.voice, TELEPHONY).fetchRecording(id);
    response.type(type).set({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'private, no-store' });
    sendAskedRange(request, response, bytes);
  });
}

/** Deletes the audio of a contact's voicemails at the gateway or, with no contact, of them all. */
export async function eraseRecordings(tenant: Tenant, contactId?: string) {
  const { voice } = tenant.providers;
  if (!voice) return;
  const voicemails = collection(tenant, 'calls').where('status', '==', 'voicemail');
  const query = contactId ? voicemails.where('contactId', '==', contactId) : voicemails;
  for await (const page of pagesOf(query)) {
    const ids = page.flatMap((call) => call.data().recording?.id ?? []);
    await pMap(ids, (id) => voice.deleteRecording(idFrom('erase', id), id), {
      concurrency: DELETIONS_AT_ONCE,
    });
  }
}
