import { Router } from 'express';

import type { Server } from '../core/server';
import { connected } from '../providers/providerError';
import { TELEPHONY } from '../providers/telephony';
import type { CallReport } from '../providers/voice';
import { routeIncomingCall, updateIncomingCall } from './incoming';
import { updateOutgoingCall } from './outgoing';

function updateCall(server: Server, report: CallReport) {
  return report.reference
    ? updateOutgoingCall(server, report.reference, report)
    : updateIncomingCall(server, report);
}

export function callEventRoutes(server: Server) {
  return Router().post('/hooks/calls', async (request, response) => {
    const event = connected(server.providers.voice, TELEPHONY).readCallEvent(request);
    if (event?.type === 'call.incoming') {
      response.json(await routeIncomingCall(server, event.report));
      return;
    }
    if (event) await updateCall(server, event.report);
    response.sendStatus(204);
  });
}
