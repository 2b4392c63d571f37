import { createContext, useContext, useEffect } from 'react';

import { SECOND } from '@/domain/core/time';
import type { ChannelStates } from '@/domain/workspaces/types';

import { useServerAnswer } from './core/useServer';

const RETRY_PAUSE = 10 * SECOND;

export const DeploymentContext = createContext<ChannelStates | undefined>(undefined);

/**
 * The public address and which providers are set up, asked once at launch. Undefined only until
 * this device has had its first answer.
 */
export function useDeployment(): Omit<ChannelStates, 'sentToday'> | undefined {
  return useContext(DeploymentContext);
}

/** Asks for what `DeploymentContext` provides, and keeps asking while the server is unreachable. */
export function useAskDeployment(): ChannelStates | undefined {
  const { value, error, retry } = useServerAnswer('getChannelStates', {});
  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(retry, RETRY_PAUSE);
    return () => clearTimeout(timer);
  }, [error, retry]);
  return value;
}
