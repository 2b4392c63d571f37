import { CheckInScreen } from '@/app/events/CheckInScreen';
import { EditEventScreen } from '@/app/events/EditEventScreen';
import { EventDetailScreen } from '@/app/events/EventDetailScreen';
import { EventListScreen } from '@/app/events/EventListScreen';
import { MessageGuestsScreen } from '@/app/events/MessageGuestsScreen';
import { NewEventScreen } from '@/app/events/NewEventScreen';
import { WalkInScreen } from '@/app/events/WalkInScreen';

import type { NavigationArea } from '../area';

export const eventsNavigation = {
  lists: { events: EventListScreen },
  screens: {
    EventDetail: { component: EventDetailScreen },
    NewEvent: { component: NewEventScreen },
    EditEvent: { component: EditEventScreen },
    CheckIn: { component: CheckInScreen },
    WalkIn: { component: WalkInScreen },
    MessageGuests: { component: MessageGuestsScreen },
  },
} satisfies NavigationArea;
