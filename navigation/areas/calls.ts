import { CallDetailScreen } from '@/app/calls/CallDetailScreen';
import { CallListScreen } from '@/app/calls/CallListScreen';
import { DialerScreen } from '@/app/calls/DialerScreen';

import type { NavigationArea } from '../area';

export const callsNavigation = {
  lists: { calls: CallListScreen },
  screens: {
    CallDetail: { component: CallDetailScreen },
    Dialer: { component: DialerScreen },
  },
} satisfies NavigationArea;
