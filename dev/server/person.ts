import type { CallableName, InputOf, OutputOf } from '@/domain/callables';
import { answerCall } from '@/functions/src/api';
import type { Server, SignedInUser } from '@/functions/src/core/server';
import { idFrom } from '@/functions/src/core/tokens';

/** Someone signed in to the app. */
export interface Person extends SignedInUser {
  /** Asks as the app does, and rejects with the server's `Refusal`. Defaults may be left out. */
  call<Name extends CallableName>(
    name: Name,
    input?: Partial<InputOf<Name>>,
  ): Promise<OutputOf<Name>>;
  /** For a request that the types would not allow. */
  callUntyped(name: string, input?: unknown): Promise<unknown>;
  /** The same person, asking about this workspace. */
  at(workspaceId: string): Person;
}

export function userFor(email: string, name = 'Sam Carter'): SignedInUser {
  return { uid: idFrom('user', email.toLowerCase()), email: email.toLowerCase(), name };
}

export function personOn(server: Server, user: SignedInUser, workspaceId: string | null): Person {
  const ask = (name: string, input: unknown = {}) =>
    answerCall(server, user, { name, workspaceId, input });
  return {
    ...user,
    call: ask as Person['call'],
    callUntyped: ask,
    at: (otherId) => personOn(server, user, otherId),
  };
}
