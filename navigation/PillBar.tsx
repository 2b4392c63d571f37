import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { PILL_BAR_SECTIONS, SECTIONS, type Section } from '@/constants/sections';
import { radius, size, space } from '@/constants/theme';
import { useNavigator } from '@/hooks/core/useNavigator';
import { makeStyles } from '@/hooks/core/useTheme';
import { useUnreadBadge } from '@/hooks/useUnreadBadge';

import { SectionMenu } from './SectionMenu';
import { SectionIcon, spokenLabel } from './UnreadBadge';

const inkOf = (isCurrent: boolean) => (isCurrent ? 'onBar' : 'onBarSoft');

function TabLabel({ label, isCurrent }: { label: string; isCurrent: boolean }) {
  const styles = useStyles();
  return (
    <>
      <Text
        variant="caption"
        color={inkOf(isCurrent)}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
      {isCurrent && <View style={styles.marker} />}
    </>
  );
}

/** A phone's navigation: four sections on a floating pill, and the rest behind the menu. */
export function PillBar({ current }: { current: Section }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { showSection } = useNavigator();
  const inboxUnread = useUnreadBadge();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isInMenu = !PILL_BAR_SECTIONS.includes(current);

  return (
    <View style={[styles.bar, { bottom: bottom + size.pillBarInset }]}>
      <View role="tablist" style={[styles.pill, styles.tabs]}>
        {PILL_BAR_SECTIONS.map((section) => {
          const unread = section === 'inbox' ? inboxUnread : null;
          const isCurrent = section === current;
          return (
            <Touchable
              key={section}
              role="tab"
              aria-label={spokenLabel(section, unread)}
              aria-selected={isCurrent}
              onPress={() => showSection(section)}
              style={styles.tab}
            >
              <SectionIcon section={section} color={inkOf(isCurrent)} unread={unread} />
              <TabLabel label={SECTIONS[section].label} isCurrent={isCurrent} />
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label="Menu"
        onPress={() => setIsMenuOpen(true)}
        style={[styles.pill, styles.menu]}
      >
        <Icon name="menu-outline" size={22} color={inkOf(isInMenu)} />
        <TabLabel label="Menu" isCurrent={isInMenu} />
      </Touchable>
      {isMenuOpen && <SectionMenu current={current} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: size.pillBarInset,
    right: size.pillBarInset,
    flexDirection: 'row',
    gap: space.sm,
  },
  pill: { height: size.pillBar, borderRadius: radius.round, backgroundColor: palette.bar },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: space.md },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 1 },
  menu: { width: size.pillBar, alignItems: 'center', gap: 1 },
  marker: {
    position: 'absolute',
    bottom: 5,
    width: 16,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: palette.barAccent,
  },
}));
