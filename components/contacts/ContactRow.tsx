import { ListCard, type PillProps } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { STAGE_LABELS, type Contact, type Stage } from '@/domain/contacts/types';
import { useFormat } from '@/hooks/core/useFormat';

const STAGE_TONES: Record<Stage, Tone> = {
  lead: 'blue',
  qualified: 'amber',
  customer: 'green',
  lost: 'red',
};

export function stagePill(stage: Stage): PillProps {
  return { label: STAGE_LABELS[stage], tone: STAGE_TONES[stage] };
}

interface Props {
  contact: Contact;
  selected?: boolean;
  onPress?: () => void;
}

export function ContactRow({ contact, selected, onPress }: Props) {
  const format = useFormat();
  return (
    <ListCard
      title={contact.name}
      subtitle={[contact.source, ...contact.tags].join(' · ')}
      status={stagePill(contact.stage)}
      details={[
        contact.email && { icon: 'mail-outline', text: contact.email, numberOfLines: 1 },
        contact.phone && { icon: 'call-outline', text: format.phone(contact.phone) },
      ]}
      selected={selected}
      onPress={onPress}
    />
  );
}
