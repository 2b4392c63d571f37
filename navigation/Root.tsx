import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { CreateWorkspaceScreen } from '@/app/welcome/CreateWorkspaceScreen';
import { SignInScreen } from '@/app/welcome/SignInScreen';
import { SessionContext } from '@/hooks/core/useSession';
import { useAppSelector } from '@/hooks/core/useStore';
import { useFollowSession } from '@/hooks/useFollowSession';

import { WorkspaceNavigator } from './WorkspaceNavigator';

function CurrentStage() {
  const { stage, session } = useFollowSession();
  useEffect(() => hideSplashScreen(), []);

  if (stage === 'noWorkspace') return <CreateWorkspaceScreen />;
  if (stage !== 'ready' || !session) return <SignInScreen />;
  return (
    <SessionContext value={session}>
      <WorkspaceNavigator />
    </SessionContext>
  );
}

/** The splash screen stays up until what was kept on the device has been read. */
export function Root() {
  const isRestored = useAppSelector((state) => state.launch.isRestored);
  return isRestored ? <CurrentStage /> : null;
}
