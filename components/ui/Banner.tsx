import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  text: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown } | false;
}

/** A note that stays in view: a warning, a problem or a piece of advice. */
export function Banner({ tone, text, title, icon, action }: Props) {
  const backgroundColor = usePalette().tones[tone].fill;
  const isTrouble = tone === 'red' || tone === 'amber';
  const defaultIcon = isTrouble ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? defaultIcon} color={tone} />
      <Column gap="none" style={styles.words} fill>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={tone}>
          {text}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.actionLabel} centered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm + 2, paddingHorizontal: space.md, borderRadius: radius.control },
  words: { paddingVertical: space.sm + 2 },
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
