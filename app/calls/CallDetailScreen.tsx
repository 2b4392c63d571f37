import { CallCard } from '@/components/calls/CallCard';
import { CallerCard } from '@/components/calls/CallerCard';
import { LinkRow, LoadedScreen, Screen, ScrollBody } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useCall } from '@/hooks/useCalls';

function ContactLinks({ contactId }: { contactId: string }) {
  const { open } = useNavigator();
  return (
    <>
      <LinkRow
        icon="chatbubbles-outline"
        title="Open conversation"
        onPress={() => open('Conversation', { contactId })}
      />
      <LinkRow
        icon="person-outline"
        title="Open contact"
        onPress={() => open('ContactDetail', { contactId })}
      />
    </>
  );
}

export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>) {
  return (
    <LoadedScreen title="Call" noun="call" source={useCall(route.params.callId)}>
      {(call) => (
        <Screen title="Call">
          <ScrollBody>
            <CallerCard call={call} />
            <CallCard call={call} />
            {call.contactId ? <ContactLinks contactId={call.contactId} /> : null}
          </ScrollBody>
        </Screen>
      )}
    </LoadedScreen>
  );
}
