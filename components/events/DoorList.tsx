import { Card, Icon, PagedList, Pill, SwitchField, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { countOf } from '@/domain/core/text';
import { MAX_DOOR_LIST, type DoorGuest } from '@/domain/events/attendance';
import { holdsSeat } from '@/domain/events/seats';
import { makeStyles } from '@/hooks/core/useTheme';
import type { Door } from '@/hooks/useDoor';

import { guestPill } from './pills';

function DoorRow({ guest, onPress }: { guest: DoorGuest; onPress: () => unknown }) {
  const styles = useStyles();
  const { name, status } = guest;
  const isPresent = status === 'attended';
  const pill = guestPill(status);
  return (
    <Touchable
      role="checkbox"
      aria-label={holdsSeat(status) ? name : `${name}, ${pill.label}`}
      aria-checked={isPresent}
      disabled={!holdsSeat(status)}
      onPress={onPress}
      style={[styles.row, isPresent && styles.present]}
    >
      <Icon
        name={isPresent ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isPresent ? 'primary' : 'outline'}
      />
      <Text variant="strong" fill>
        {name}
      </Text>
      {status !== 'going' && <Pill {...pill} />}
    </Touchable>
  );
}

function WholeListSwitch({ isKept, keep, guests, error }: Door['wholeList']) {
  const count = guests?.length ?? 0;
  const saved = `${count >= MAX_DOOR_LIST ? 'The first ' : ''}${countOf(count, 'name is', 'names are')} saved.`;
  const progress = guests ? saved : 'Saving…';
  return (
    <Card>
      <SwitchField
        label="Keep the list on this device"
        hint={isKept ? progress : 'For a door with a poor signal.'}
        error={error}
        value={isKept}
        onChange={keep}
      />
    </Card>
  );
}

export function DoorList({ door, onWalkIn }: { door: Door; onWalkIn: () => void }) {
  const notFound = door.knowsEveryone
    ? 'Not on the guest list'
    : 'Not among the names saved on this device';
  return (
    <PagedList
      list={door.guests}
      header={!door.search && <WholeListSwitch {...door.wholeList} />}
      empty={{
        icon: door.search ? 'search-outline' : 'people-outline',
        title: door.search ? notFound : 'Nobody has a seat yet',
        action: { label: 'Add a walk-in', onPress: onWalkIn },
      }}
      renderRow={(guest) => <DoorRow guest={guest} onPress={() => door.toggle(guest)} />}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  present: { backgroundColor: palette.tint },
}));
