import { createContext, useContext } from 'react';

import type { Environment } from '@/store/thunk';

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment must be used inside the app');
  return environment;
}
