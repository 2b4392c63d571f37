import { useState } from 'react';

import { CallCard } from '@/components/calls/CallCard';
import { CallSetupBanner } from '@/components/calls/CallSetupBanner';
import { DialButtons } from '@/components/calls/DialButtons';
import { DialPad } from '@/components/calls/DialPad';
import { OngoingCall } from '@/components/calls/OngoingCall';
import { ContactPicker } from '@/components/contacts/ContactField';
import { IconButton, Screen, ScrollBody } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useBusinessLine } from '@/hooks/useCalls';
import { useDialer } from '@/hooks/useDialer';
import { useOutgoingCall } from '@/hooks/useOutgoingCall';

export function DialerScreen({ route }: ScreenProps<'Dialer'>) {
  const dialer = useDialer(route.params);
  const outgoing = useOutgoingCall();
  const { number, gap } = useBusinessLine();
  const [isPicking, setIsPicking] = useState(false);
  const { ongoing, record, lastDialed, hangUp } = outgoing;
  const subtitle = number && `From ${number}`;

  if (ongoing) {
    return (
      <Screen title="On a call" subtitle={subtitle}>
        <ScrollBody>
          <OngoingCall attempt={ongoing} name={dialer.name} record={record} hangUp={hangUp} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title="Dialer"
      subtitle={subtitle}
      actions={
        <IconButton
          icon="people-outline"
          label="Choose a contact"
          onPress={() => setIsPicking(true)}
        />
      }
      footer={<DialButtons dialer={dialer} outgoing={outgoing} isSetUp={!gap} />}
    >
      <ScrollBody>
        {gap && <CallSetupBanner gap={gap} />}
        {record && lastDialed === dialer.phone && <CallCard call={record} />}
        <DialPad dialer={dialer} />
      </ScrollBody>
      {isPicking && (
        <ContactPicker
          title="Call a contact"
          onPick={dialer.chooseContact}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
