import { DraftEvents, PublishedEvents } from '@/components/events/EventLists';
import { optionsOf, Screen, Segments } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useShownEventList } from '@/hooks/useEvents';

const LISTS = { upcoming: 'Upcoming', past: 'Past', drafts: 'Drafts' };

export function EventListScreen() {
  const [list, setList] = useShownEventList();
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
