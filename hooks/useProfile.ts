import { profileSchema } from '@/domain/team/callables';
import { saveProfile } from '@/services/profile';
import { showDone } from '@/services/toast';
import { signOut } from '@/store/sessionThunks';

import { useConfirmedAction } from './core/useConfirmedAction';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useRequireOnline, useServer } from './core/useServer';
import { useConnection, useSession } from './core/useSession';
import { useAppDispatch } from './core/useStore';

export function useProfileForm() {
  const connection = useConnection();
  const navigator = useNavigator();
  const requireOnline = useRequireOnline();
  const { displayName, replyAlerts } = useSession().member;
  return useSchemaForm(profileSchema, { displayName, replyAlerts }, async (profile) => {
    requireOnline();
    await saveProfile(connection, profile);
    navigator.back();
    showDone('Profile saved');
  });
}

export function useDeleteAccount() {
  const call = useServer();
  const dispatch = useAppDispatch();
  return useConfirmedAction(
    {
      title: 'Delete your account?',
      message:
        'Your sign-in, profile and forwarding phone are erased for good. Your work for a business stays with that business.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    },
    async () => {
      await call('deleteAccount', {});
      await dispatch(signOut());
      showDone('Your account was deleted');
    },
  );
}
