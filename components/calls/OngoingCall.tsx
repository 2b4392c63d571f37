import { StyleSheet } from 'react-native';

import { Avatar, Column, HeroCard, Row, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { ACCEPT_KEY, type Call } from '@/domain/calls/types';
import type { Action } from '@/hooks/core/useAction';
import { useFormat } from '@/hooks/core/useFormat';
import type { Attempt } from '@/hooks/useOutgoingCall';

import { AppCallControls, CallButton } from './CallControls';
import { CallTimer } from './CallTimer';

interface Props {
  attempt: Attempt;
  name: string | undefined;
  /** Null until the server has logged the call. */
  record: Call | null;
  hangUp: Action<[Attempt]>;
}

function waitingText({ appCall }: Attempt, record: Call | null): string {
  if (appCall) return record ? 'Calling…' : 'Connecting…';
  return `Answer your phone and press ${ACCEPT_KEY}. They will see only your business number.`;
}

export function OngoingCall({ attempt, name, record, hangUp }: Props) {
  const number = useFormat().phone(attempt.to);
  return (
    <Column gap="xxl" style={styles.call}>
      <HeroCard>
        <Column gap="lg" style={styles.party}>
          <Avatar name={name ?? number} size={64} />
          <Column gap="xs">
            <Text variant="title" color="onHero" centered>
              {name ?? number}
            </Text>
            {name ? (
              <Text color="onHeroSoft" centered>
                {number}
              </Text>
            ) : null}
          </Column>
          <Column style={styles.progress}>
            {record?.status === 'answered' ? (
              <CallTimer />
            ) : (
              <Text variant="strong" color="onHero" aria-live="polite" centered>
                {waitingText(attempt, record)}
              </Text>
            )}
          </Column>
        </Column>
      </HeroCard>
      <Row gap="xl" style={styles.controls}>
        {attempt.appCall && <AppCallControls appCall={attempt.appCall} />}
        <CallButton
          label="Hang up"
          icon="call"
          isTurned
          ink="card"
          fill="danger"
          disabled={hangUp.isRunning}
          onPress={() => hangUp.run(attempt)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  call: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  party: { alignItems: 'center', paddingVertical: space.xxl },
  progress: { minHeight: size.input, justifyContent: 'center' },
  controls: { justifyContent: 'center' },
});
