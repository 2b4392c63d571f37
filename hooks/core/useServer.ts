import { useCallback, useContext } from 'react';

import type { CallableName, InputOf, OutputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { callServer } from '@/services/server';

import { useEnvironment } from './useEnvironment';
import { once, useLive, type Loadable } from './useLive';
import { SessionContext } from './useSession';
import { useAppStore } from './useStore';

/** Returns a check that throws at once when offline, where a write would otherwise hang. */
export function useRequireOnline() {
  const store = useAppStore();
  return useCallback(() => {
    if (store.getState().launch.isOnline) return;
    throw new Refusal('failed-precondition', "You're offline. Try again once you're connected");
  }, [store]);
}

/** Returns the function that runs any callable. Use it inside `useAction` or a form's submit. */
export function useServer() {
  const { backend } = useEnvironment();
  const requireOnline = useRequireOnline();
  const workspaceId = useContext(SessionContext)?.workspace.id ?? null;
  return useCallback(
    async <Name extends CallableName>(name: Name, input: InputOf<Name>) => {
      requireOnline();
      return callServer(backend, { name, workspaceId, input });
    },
    [backend, workspaceId, requireOnline],
  );
}

/** The answer of a callable that only reads, asked again when `version` changes. */
export function useServerAnswer<Name extends CallableName>(
  name: Name,
  input: InputOf<Name> | null,
  version?: unknown,
): Loadable<OutputOf<Name>> {
  const call = useServer();
  return useLive<OutputOf<Name>>({
    key: input && `answer ${name} ${JSON.stringify(input)}`,
    version,
    watch: once(() => call(name, input as InputOf<Name>)),
  });
}
