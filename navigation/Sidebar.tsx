import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Divider, Mark, Text, Touchable, Wordmark } from '@/components/ui';
import { SECTION_GROUPS, SECTIONS, type Section } from '@/constants/sections';
import { radius, size, space } from '@/constants/theme';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';
import { useUnreadBadge } from '@/hooks/useUnreadBadge';

import { SectionIcon, spokenLabel, UnreadBadge } from './UnreadBadge';

interface ItemProps {
  section: Section;
  isCurrent: boolean;
  isRail: boolean;
  unread: string | null;
}

function SidebarItem({ section, isCurrent, isRail, unread }: ItemProps) {
  const styles = useStyles();
  const { showSection } = useNavigator();
  const ink = isCurrent ? 'primary' : 'softText';
  return (
    <Touchable
      role="tab"
      aria-label={spokenLabel(section, unread)}
      aria-selected={isCurrent}
      onPress={() => showSection(section)}
      style={[isRail ? styles.railItem : styles.item, isCurrent && styles.current]}
    >
      <SectionIcon section={section} color={ink} unread={isRail ? unread : null} />
      <Text
        variant={isRail ? 'caption' : 'label'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={isRail ? 1.1 : 1.6}
        fill={!isRail}
      >
        {SECTIONS[section].label}
      </Text>
      {!isRail && unread && <UnreadBadge unread={unread} />}
    </Touchable>
  );
}

/** A tablet's navigation, which narrows to an icon rail in portrait. */
export function Sidebar({ current }: { current: Section }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { workspace } = useSession();
  const inboxUnread = useUnreadBadge();
  const isRail = !useLayout().isWideTablet;

  return (
    <View style={[styles.sidebar, { width: isRail ? size.rail : size.sidebar, paddingTop: top }]}>
      <View style={isRail ? styles.railBrand : styles.brand}>
        {isRail ? <Mark /> : <Wordmark />}
        {!isRail && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {workspace.name}
          </Text>
        )}
      </View>
      <ScrollView
        role="tablist"
        contentContainerStyle={[
          styles.groups,
          { paddingHorizontal: isRail ? space.xs : space.md, paddingBottom: bottom + space.md },
        ]}
      >
        {SECTION_GROUPS.map(({ title, sections }, index) => (
          <Column key={title} gap="sm">
            {index > 0 && <Divider />}
            <Column gap="none">
              {sections.map((section) => (
                <SidebarItem
                  key={section}
                  section={section}
                  isCurrent={section === current}
                  isRail={isRail}
                  unread={section === 'inbox' ? inboxUnread : null}
                />
              ))}
            </Column>
          </Column>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  sidebar: { borderRightWidth: 1, borderRightColor: palette.border },
  brand: { gap: space.xs, paddingHorizontal: space.lg + 2, paddingVertical: space.lg },
  railBrand: { alignItems: 'center', paddingVertical: space.lg },
  groups: { gap: space.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  railItem: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  current: { backgroundColor: palette.tint },
}));
