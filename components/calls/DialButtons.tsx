import { Linking } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { NO_FORWARDING_PHONE } from '@/domain/calls/reach';
import { useAction } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useStore';
import { useOwnForwardingPhone, type Dialer } from '@/hooks/useDialer';
import type { OutgoingCall } from '@/hooks/useOutgoingCall';

interface Props {
  dialer: Dialer;
  outgoing: OutgoingCall;
  isSetUp: boolean;
}

/** The two ways to call, and what to do about a refused microphone. */
export function DialButtons({ dialer, outgoing, isSetUp }: Props) {
  const { isMicrophoneRefused, callFromApp, callThroughPhone } = outgoing;
  const hasPhone = useOwnForwardingPhone() !== null;
  const mayCall = useIsOnline() && isSetUp;
  const openSettings = useAction(() => Linking.openSettings());
  const otherWay = hasPhone ? 'Or call through your forwarding phone' : NO_FORWARDING_PHONE;
  return (
    <>
      {isMicrophoneRefused && (
        <Banner
          tone="amber"
          icon="mic-off-outline"
          title="Enable microphone to call"
          text={`${otherWay}.`}
          action={{ label: 'Open Settings', onPress: openSettings.run }}
        />
      )}
      <Button
        label="Call"
        icon="call"
        disabled={!mayCall || callThroughPhone.isRunning}
        onPress={() => dialer.dial(callFromApp)}
      />
      {hasPhone && (
        <Button
          kind="secondary"
          label="Call through my phone"
          icon="phone-portrait-outline"
          busy={callThroughPhone.isRunning}
          disabled={!mayCall}
          onPress={() => dialer.dial(callThroughPhone.run)}
        />
      )}
    </>
  );
}
