import { Router } from 'express';

import type { callCallables } from '@/domain/calls/callables';

import type { Area } from '../core/area';
import { callEventRoutes } from './callEvents';
import { callFromApp, callThroughPhone, hangUpCall } from './outgoing';
import { endForgottenCalls } from './progress';
import { getRecordingLink, recordingRoutes } from './recordings';

export const callsArea: Area<typeof callCallables> = {
  handlers: { callFromApp, callThroughPhone, hangUpCall, getRecordingLink },
  routes: (server) => Router().use(callEventRoutes(server), recordingRoutes(server)),
  minuteJobs: [endForgottenCalls],
};
