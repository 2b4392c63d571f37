import type { InferType } from 'yup';

import { inviteSchema, memberSchema } from '@/domain/team/callables';
import { invitesQuery } from '@/domain/team/queries';
import type { Invite } from '@/domain/team/types';
import type { Member } from '@/domain/workspaces/types';
import { showDone } from '@/services/toast';

import { useAction, useHopefulEdit } from './core/useAction';
import { useConfirm, type Question } from './core/useConfirm';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useFormat } from './core/useFormat';
import { useList } from './core/useList';
import type { Loadable } from './core/useLive';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';

const STEP_DOWN: Question = {
  title: 'Stop being an owner?',
  message: 'Your open invitations are withdrawn, and only another owner can make you one again.',
  confirmLabel: 'Step down',
  isDestructive: true,
};

export interface Teammate {
  member: Member;
  /** Their forwarding phone, formatted. */
  phone: string | null;
}

/** Formatted, or null if there is none. Only that member and the Owner may ask. */
export function useForwardingPhone(memberId: string): Loadable<string | null> {
  const format = useFormat();
  const source = useDocument('forwardingPhones', memberId);
  return { ...source, value: source.value && format.phone(source.value.phone) };
}

export function useTeammate(memberId: string): Loadable<Teammate | null> {
  const member = useDocument('members', memberId);
  const phone = useForwardingPhone(memberId);
  if (member.value === undefined) return { ...member, value: undefined };
  if (phone.value === undefined) return { ...phone, value: undefined };
  if (member.value?.status !== 'active') return { ...member, value: null };
  return { ...member, value: { member: member.value, phone: phone.value } };
}

export function useSetOnDuty(memberId: string) {
  const call = useServer();
  const showHopefully = useHopefulEdit();
  return useAction((onDuty: boolean) =>
    showHopefully(
      { collection: 'members', id: memberId, patch: { onDuty } },
      call('setOnDuty', { memberId, onDuty }),
    ),
  );
}

export function useTeammateForm({ member, phone }: Teammate) {
  const call = useServer();
  const confirm = useConfirm();
  const format = useFormat();
  const navigator = useNavigator();
  const memberId = member.id;
  const isMe = useSession().member.id === memberId;
  const initial = { role: member.role, phone: phone ?? '', onDuty: member.onDuty };

  async function save(edited: InferType<typeof memberSchema>) {
    const stepsDown = isMe && edited.role !== 'owner';
    if (stepsDown && !(await confirm(STEP_DOWN))) return;
    if ((edited.phone && format.phone(edited.phone)) !== phone) {
      await call('setForwardingPhone', { memberId, phone: edited.phone });
    }
    if (edited.onDuty !== member.onDuty) {
      await call('setOnDuty', { memberId, onDuty: edited.onDuty });
    }
    // Last, since an owner who steps down may change nothing after that.
    if (edited.role !== member.role) await call('setMemberRole', { memberId, role: edited.role });
    if (stepsDown) navigator.showSection('settings');
    else navigator.back();
  }
  return useSchemaForm(memberSchema, initial, save, { followsInitial: true });
}

export function useRemoveMember({ id: memberId, displayName }: Member) {
  const call = useServer();
  const navigator = useNavigator();
  return useConfirmedAction(
    {
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. Their drafts, tasks, conversations and contacts pass to you.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    async () => {
      await call('removeMember', { memberId });
      navigator.back();
      showDone(`${displayName} was removed`);
    },
  );
}

export function useInviteList() {
  return useList(invitesQuery);
}

export function useInviteForm() {
  const call = useServer();
  const navigator = useNavigator();
  return useSchemaForm(inviteSchema, { email: '', role: 'member' }, async (invite) => {
    const { wasEmailed } = await call('inviteMember', invite);
    navigator.back();
    showDone(
      wasEmailed
        ? `Invitation sent to ${invite.email}`
        : `Invited. Ask them to sign in as ${invite.email}`,
    );
  });
}

export function useCancelInvite({ id: inviteId, email }: Invite) {
  const call = useServer();
  return useConfirmedAction(
    {
      title: 'Withdraw this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    () => call('cancelInvite', { inviteId }),
  );
}
