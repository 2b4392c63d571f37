import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import type { Scan, Verdict } from '@/domain/events/attendance';
import { useFormat } from '@/hooks/core/useFormat';
import { usePalette } from '@/hooks/core/useTheme';

interface Look {
  tone: Tone;
  icon: IconName;
  title: string;
  text: string;
}

const LOOKS: Record<Verdict | 'ready' | 'checking', Look> = {
  ready: {
    tone: 'grey',
    icon: 'qr-code-outline',
    title: 'Ready',
    text: "Point the camera at a ticket's code.",
  },
  checking: { tone: 'grey', icon: 'hourglass-outline', title: 'Checking…', text: '' },
  welcome: { tone: 'green', icon: 'checkmark-circle', title: 'Checked in', text: '' },
  unconfirmed: {
    tone: 'blue',
    icon: 'cloud-offline',
    title: 'Saved for later',
    text: "The ticket is for this event. The rest is checked once you're online.",
  },
  alreadyIn: { tone: 'amber', icon: 'warning', title: 'Already checked in', text: '' },
  waiting: { tone: 'red', icon: 'hand-left', title: 'On the waitlist', text: 'They have no seat.' },
  cancelled: {
    tone: 'red',
    icon: 'close-circle',
    title: 'Cancelled',
    text: 'This ticket is no longer valid.',
  },
  otherEvent: {
    tone: 'red',
    icon: 'calendar',
    title: 'Another event',
    text: 'This ticket is not for this event.',
  },
  unknown: {
    tone: 'red',
    icon: 'help-circle',
    title: 'Not a ticket',
    text: 'This code is not on the guest list.',
  },
};

/** Each verdict has its own words and sign as well as a colour, to be read at arm's length. */
export function ScanResult({ scan, isChecking }: { scan: Scan | null; isChecking: boolean }) {
  const format = useFormat();
  const { tone, icon, title, text } = LOOKS[scan?.verdict ?? (isChecking ? 'checking' : 'ready')];
  const { fill, ink } = usePalette().tones[tone];
  const note = scan?.attendedAt ? format.dateTime(scan.attendedAt) : text;

  useEffect(() => {
    if (scan) AccessibilityInfo.announceForAccessibility(`${title}. ${scan.name ?? ''}`);
  }, [scan, title]);

  return (
    <Row
      gap="lg"
      style={[styles.result, { backgroundColor: fill, borderColor: scan ? ink : fill }]}
    >
      <Icon name={icon} size={52} color={tone} />
      <Column gap="none" fill>
        <Text variant="title" color={tone}>
          {title}
        </Text>
        {scan?.name ? (
          <Text variant="strong" color={tone} numberOfLines={2}>
            {scan.name}
          </Text>
        ) : null}
        {note ? <Text color={tone}>{note}</Text> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: 124, padding: space.lg, borderWidth: 3, borderRadius: radius.sheet },
});
