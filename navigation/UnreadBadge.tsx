import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { SECTIONS, type Section } from '@/constants/sections';
import { radius, space, type ColorName } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

/** A section's name for a screen reader, with what waits there. */
export function spokenLabel(section: Section, unread: string | null): string {
  const { label } = SECTIONS[section];
  return unread ? `${label}, ${unread} unread` : label;
}

export function UnreadBadge({ unread, style }: { unread: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="bar" allowFontScaling={false}>
        {unread}
      </Text>
    </View>
  );
}

interface SectionIconProps {
  section: Section;
  color: ColorName;
  unread: string | null;
}

export function SectionIcon({ section, color, unread }: SectionIconProps) {
  const styles = useStyles();
  return (
    <View>
      <Icon name={SECTIONS[section].icon} size={22} color={color} />
      {unread && <UnreadBadge unread={unread} style={styles.onIcon} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.barAccent,
  },
  onIcon: { position: 'absolute', top: -4, right: -14 },
}));
