import { Chip, ChipRow, optionsOf, Segments } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { CHANNEL_LABELS } from '@/domain/messages/types';
import type { InboxView } from '@/hooks/useInbox';

const WHOSE_LABELS: Record<InboxView['whose'], string> = {
  all: 'All',
  mine: 'Mine',
  unassigned: 'Unassigned',
};

interface Props {
  view: InboxView;
  onChange: (change: Partial<InboxView>) => void;
}

export function InboxFilters({ view, onChange }: Props) {
  return (
    <>
      <Segments
        options={optionsOf(WHOSE_LABELS)}
        value={view.whose}
        onChange={(whose) => onChange({ whose })}
      />
      <ChipRow>
        <Chip
          label="Unread"
          tone="green"
          selected={view.onlyUnread}
          onPress={() => onChange({ onlyUnread: !view.onlyUnread })}
        />
        {optionsOf(CHANNEL_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            description={`${label} conversations`}
            icon={CHANNEL_ICONS[value]}
            selected={view.channel === value}
            onPress={() => onChange({ channel: view.channel === value ? null : value })}
          />
        ))}
      </ChipRow>
    </>
  );
}
