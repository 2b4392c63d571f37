import { mixed, object, string } from 'yup';

import { callables, type CallableName } from '@/domain/callables';
import { optionalIdField, parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import type { Member } from '@/domain/workspaces/types';

import { handlers } from './areas';
import { collectionAt, readData } from './core/documents';
import type { Caller, Server, SignedInCaller, SignedInUser } from './core/server';
import { findTenant } from './core/tenants';
import { ProviderError } from './providers/providerError';

const MAX_REQUEST_LENGTH = 256 * 1024;

const requestSchema = object({
  name: string<CallableName>()
    .required()
    .test('known', 'Update Tendril to do this', (name) => Object.hasOwn(callables, name)),
  workspaceId: optionalIdField(),
  input: mixed().default({}),
}).required();

type AnyHandler = (caller: Caller | SignedInCaller, input: unknown) => Promise<unknown>;

async function findCaller(server: Server, uid: string, workspaceId: string) {
  const members = collectionAt<Member>(server, `workspaces/${workspaceId}/members`);
  const [tenant, member] = await Promise.all([
    findTenant(server, workspaceId),
    readData(members.doc(uid)),
  ]);
  return tenant && member?.status === 'active' ? { ...tenant, member } : null;
}

async function route(server: Server, user: SignedInUser, request: unknown) {
  const { name, workspaceId, input } = parseInput(requestSchema, request);
  const { access, input: schema } = callables[name];
  const handler = handlers[name] as AnyHandler;
  if (access === 'signedIn') return handler({ ...server, user }, parseInput(schema, input));

  const caller = workspaceId ? await findCaller(server, user.uid, workspaceId) : null;
  if (!caller) throw new Refusal('permission-denied', 'You are not a member of this workspace');
  if (access === 'owner' && caller.member.role !== 'owner') {
    throw new Refusal('permission-denied', 'Only the Owner can do this');
  }
  return handler(caller, parseInput(schema, input, { country: caller.workspace.country }));
}

/** Checks who is calling and with what, once for every callable, and then runs its handler. */
export async function answerCall(server: Server, user: SignedInUser | null, request: unknown) {
  if (!user) throw new Refusal('unauthenticated', 'Sign in with a verified Google account first');
  if (JSON.stringify(request ?? null).length > MAX_REQUEST_LENGTH) {
    throw new Refusal('out-of-range', 'This is too large to send');
  }
  try {
    return await route(server, user, request);
  } catch (error) {
    throw error instanceof ProviderError
      ? new Refusal('failed-precondition', error.message)
      : error;
  }
}
