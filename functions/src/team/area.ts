import type { teamCallables } from '@/domain/team/callables';

import type { Area } from '../core/area';
import { deleteAccount } from './deleteAccount';
import { setForwardingPhone, setOnDuty } from './duty';
import { finishHandovers } from './handover';
import { cancelInvite, inviteMember } from './invites';
import { acceptInvite, declineInvite, listMyInvites } from './joining';
import { removeMember } from './leaving';
import { setMemberRole } from './roles';

export const teamArea: Area<typeof teamCallables> = {
  handlers: {
    inviteMember,
    cancelInvite,
    listMyInvites,
    acceptInvite,
    declineInvite,
    setMemberRole,
    setForwardingPhone,
    setOnDuty,
    removeMember,
    deleteAccount,
  },
  minuteJobs: [finishHandovers],
};
