import type { eventCallables } from '@/domain/events/callables';

import type { Area } from '../core/area';
import { finishAttendance, getDoorList, scanTicket, setAttendance } from './attendance';
import { runEventChores } from './chores/run';
import { exportGuests } from './exportGuests';
import { addGuest, addWalkIn, cancelGuest, getTicketLink, messageGuests } from './guestList';
import { cancelEvent, deleteEvent, publishEvent } from './publishing';
import { ticketRoutes } from './ticketRoutes';

export const eventsArea: Area<typeof eventCallables> = {
  handlers: {
    publishEvent,
    cancelEvent,
    deleteEvent,
    addGuest,
    addWalkIn,
    cancelGuest,
    getTicketLink,
    exportGuests,
    messageGuests,
    scanTicket,
    setAttendance,
    getDoorList,
    finishAttendance,
  },
  routes: ticketRoutes,
  minuteJobs: [runEventChores],
};
