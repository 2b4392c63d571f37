import { DraftEvents, PublishedEvents } from '@/components/events/EventLists';
import { optionsOf, Screen, Segments } from '@/components/ui';
import { useKeptState } from '@/hooks/core/useKeptState';
import { useNavigator } from '@/hooks/core/useNavigator';

const LISTS = { upcoming: 'Upcoming', past: 'Past', drafts: 'Drafts' };

export function EventListScreen() {
  const [list, setList] = useKeptState<keyof typeof LISTS>('events.list', 'upcoming');
  const { open } = useNavigator();
  const create = () => open('NewEvent', {});
  return (
    <Screen
      title="Events"
      toolbar={<Segments options={optionsOf(LISTS)} value={list} onChange={setList} />}
      create={{ label: 'New event', onPress: create }}
    >
      {list === 'drafts' ? (
        <DraftEvents onCreate={create} />
      ) : (
        <PublishedEvents key={list} isPast={list === 'past'} onCreate={create} />
      )}
    </Screen>
  );
}
