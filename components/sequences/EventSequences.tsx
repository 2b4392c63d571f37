import { useState } from 'react';

import { Column, ListCard, NotLoaded, PickerSheet, SectionHeading, Text } from '@/components/ui';
import { EVENT_TRIGGERS, type EventTriggerKind, type LiveSequence } from '@/domain/sequences/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useEventSequences, useNewSequence } from '@/hooks/useSequences';

import { RULE_ICONS, sequencePill } from './looks';

const AUDIENCES: Record<EventTriggerKind, string> = {
  registered: 'For those who register',
  attended: 'For those who attend',
  didNotAttend: 'For those who do not attend',
};

const OPTIONS = EVENT_TRIGGERS.map((kind) => ({
  value: kind,
  label: AUDIENCES[kind],
  icon: RULE_ICONS[kind],
}));

function roleOf({ triggers }: LiveSequence, eventId: string): string {
  const audiences = triggers.flatMap((trigger) =>
    'eventId' in trigger && trigger.eventId === eventId ? AUDIENCES[trigger.kind] : [],
  );
  return audiences.join(' · ') || 'Ends when they register';
}

/** The sequences that an event starts or ends, for the event's own screen. */
export function EventSequences({ eventId }: { eventId: string }) {
  const sequences = useEventSequences(eventId);
  const openNew = useNewSequence();
  const { open } = useNavigator();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Column gap="sm">
      <SectionHeading
        title="Sequences"
        add={{ label: 'New sequence for this event', onPress: () => setIsAdding(true) }}
      />
      {!sequences.value && <NotLoaded source={sequences} />}
      {sequences.value?.length === 0 && (
        <Text color="muted">Thank those who came, and send the others what they missed.</Text>
      )}
      {sequences.value?.map((sequence) => (
        <ListCard
          key={sequence.id}
          title={sequence.title}
          subtitle={roleOf(sequence, eventId)}
          status={sequencePill(sequence)}
          onPress={() => open('SequenceDetail', { sequenceId: sequence.id })}
        />
      ))}
      {isAdding && (
        <PickerSheet
          title="New sequence"
          options={OPTIONS}
          onPick={(kind) => openNew({ triggers: [{ kind, eventId }] })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}
