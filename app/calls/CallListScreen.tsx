import { CallRow } from '@/components/calls/CallRow';
import { CallSetupBanner } from '@/components/calls/CallSetupBanner';
import { optionsOf, PagedList, Screen, Segments } from '@/components/ui';
import { CALL_VIEW_LABELS } from '@/domain/calls/queries';
import { RING_SECONDS } from '@/domain/calls/types';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import { useBusinessLine, useCallLog } from '@/hooks/useCalls';

const EMPTY_STATES = {
  all: {
    icon: 'call-outline',
    title: 'No calls yet',
    text: 'Calls to and from your business number appear here.',
  },
  missed: {
    icon: 'checkmark-done-outline',
    title: 'No missed calls',
    text: 'Calls that nobody answers appear here.',
  },
  voicemails: {
    icon: 'recording-outline',
    title: 'No voicemails',
    text: `Callers can leave one when nobody answers within ${RING_SECONDS} seconds.`,
  },
} as const;

export function CallListScreen() {
  const { calls, view, setView, isNobodyOnDuty } = useCallLog();
  const line = useBusinessLine();
  const { open } = useNavigator();
  const selectedId = useSelected('CallDetail')?.callId;
  const dial = {
    label: 'Dial a number',
    disabled: !useIsOnline(),
    onPress: () => open('Dialer', {}),
  };
  const gap = line.gap ?? (isNobodyOnDuty ? 'duty' : null);

  return (
    <Screen
      title="Calls"
      subtitle={line.number}
      toolbar={<Segments options={optionsOf(CALL_VIEW_LABELS)} value={view} onChange={setView} />}
      create={{ ...dial, icon: 'keypad' }}
    >
      <PagedList
        list={calls}
        header={gap && <CallSetupBanner gap={gap} />}
        empty={{ ...EMPTY_STATES[view], action: !line.gap && dial }}
        renderRow={(call) => (
          <CallRow
            call={call}
            selected={call.id === selectedId}
            onPress={() => open('CallDetail', { callId: call.id })}
          />
        )}
      />
    </Screen>
  );
}
