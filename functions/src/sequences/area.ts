import type { sequenceCallables } from '@/domain/sequences/callables';

import type { Area } from '../core/area';
import { runBatchJobs } from './batchJobs';
import { continueEnrollment, enrollContact, enrollGroup, stopEnrollment } from './byHand';
import { linkForm } from './formLinks';
import { deleteSequence, publishSequence, setSequenceActive } from './publishing';
import { runDueEnrollments } from './scheduler';
import { sendStepTest } from './sendStepTest';
import { shortLinkRoutes } from './shortLinks';

export const sequencesArea: Area<typeof sequenceCallables> = {
  handlers: {
    publishSequence,
    setSequenceActive,
    deleteSequence,
    linkForm,
    sendStepTest,
    enrollContact,
    enrollGroup,
    stopEnrollment,
    continueEnrollment,
  },
  routes: shortLinkRoutes,
  minuteJobs: [runDueEnrollments, runBatchJobs],
};
