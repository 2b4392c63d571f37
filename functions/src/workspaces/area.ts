import type { workspaceCallables } from '@/domain/workspaces/callables';

import type { Area } from '../core/area';
import { getChannelStates, setEmailSender, updateBusiness } from './business';
import { chooseBusinessNumber, listFreeNumbers } from './businessNumber';
import { createWorkspace } from './createWorkspace';
import { deleteWorkspace, eraseDeletedWorkspaces } from './deleteWorkspace';

export const workspacesArea: Area<typeof workspaceCallables> = {
  handlers: {
    createWorkspace,
    updateBusiness,
    getChannelStates,
    setEmailSender,
    listFreeNumbers,
    chooseBusinessNumber,
    deleteWorkspace,
  },
  minuteJobs: [eraseDeletedWorkspaces],
};
