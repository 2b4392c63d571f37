import { ChooseNumberButton } from '@/components/settings/ChooseNumberButton';
import { FirstMessageRow } from '@/components/settings/FirstMessageRow';
import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { PhoneChannel } from '@/components/settings/PhoneChannel';
import { LinkRow, Loaded, Screen, ScrollBody } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useChannelStates } from '@/hooks/useSettings';

export function BusinessNumberScreen() {
  const { workspace, isOwner } = useSession();
  const { open } = useNavigator();
  const hasNumber = workspace.centralNumber !== null;
  return (
    <Screen title="Business number">
      <Loaded noun="workspace" source={useChannelStates()}>
        {({ hasTelephony }) => (
          <ScrollBody>
            <OwnerOnlyNote what="choose the business number" />
            <PhoneChannel hasTelephony={hasTelephony} />
            {hasTelephony && hasNumber && isOwner && (
              <>
                <FirstMessageRow />
                <LinkRow
                  icon="people-outline"
                  title="Who answers calls"
                  detail="Set forwarding phones and who is on duty"
                  onPress={() => open('TeamSettings')}
                />
                <ChooseNumberButton kind="secondary" label="Change number" />
              </>
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
