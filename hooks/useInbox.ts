import { inboxQuery } from '@/domain/messages/queries';
import type { Channel } from '@/domain/messages/types';

import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useOutbox } from './core/useOutbox';
import { useSession } from './core/useSession';

export interface InboxView {
  whose: 'all' | 'mine' | 'unassigned';
  channel: Channel | null;
  onlyUnread: boolean;
}

const EVERYTHING: InboxView = { whose: 'all', channel: null, onlyUnread: false };

export function useInbox() {
  const { member } = useSession();
  const [view, setView] = useKeptState('inbox.view', EVERYTHING);
  const { whose, channel, onlyUnread } = view;
  const assigneeId = { all: undefined, mine: member.id, unassigned: null }[whose];
  return {
    conversations: useList(inboxQuery({ assigneeId, channel, onlyUnread })),
    view,
    isFiltered: whose !== 'all' || channel !== null || onlyUnread,
    changeView: (change: Partial<InboxView>) => setView({ ...view, ...change }),
    showEverything: () => setView(EVERYTHING),
  };
}

/** Messages written on this device that the server would not take. */
export function useRefusedMessages() {
  return useOutbox('sendMessage').calls.filter(({ refusal }) => refusal !== null);
}
