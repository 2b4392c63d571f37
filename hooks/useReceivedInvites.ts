import { MINUTE } from '@/domain/core/time';
import type { ReceivedInvite } from '@/domain/team/types';
import { selectUnsentCount } from '@/store/outbox';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useNow } from './core/useFormat';
import { useServer, useServerAnswer } from './core/useServer';
import { useAppSelector } from './core/useStore';

/** The rules keep outsiders from listening to invitations, so this asks again each minute. */
export function useReceivedInvites() {
  const minute = Math.floor(useNow() / MINUTE);
  return useServerAnswer('listMyInvites', {}, minute);
}

/** `onClosed` is called once the invitation may be gone from the server's list. */
export function useAnswerInvite(
  { workspaceId, workspaceName }: ReceivedInvite,
  onClosed: () => void,
) {
  const call = useServer();
  const confirm = useConfirm();
  const current = useAppSelector((state) => state.session.workspace);
  const hasUnsent = useAppSelector(selectUnsentCount) > 0;

  const accept = useAction(async () => {
    const mayGo =
      current === null ||
      (await confirm({
        title: `Leave ${current.name}?`,
        message: [
          `You can be in one workspace at a time. If you join ${workspaceName}, your work here passes to the Owner.`,
          ...(hasUnsent ? ['What this device has not sent yet will be lost.'] : []),
        ].join(' '),
        confirmLabel: 'Leave and join',
        isDestructive: true,
      }));
    if (mayGo) await call('acceptInvite', { workspaceId }).finally(onClosed);
  });

  const decline = useConfirmedAction(
    {
      title: 'Decline this invitation?',
      message: `To join ${workspaceName} later, you'll need a new one.`,
      confirmLabel: 'Decline',
      isDestructive: true,
    },
    () => call('declineInvite', { workspaceId }).finally(onClosed),
  );

  return { accept, decline };
}
