import { StyleSheet, View } from 'react-native';

import { Column, OptionRow, Row, SectionHeading, Sheet } from '@/components/ui';
import { SECTION_GROUPS, SECTIONS, type Section } from '@/constants/sections';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';

export function SectionMenu({ current, onClose }: { current: Section; onClose: () => void }) {
  const { workspace } = useSession();
  const { showSection } = useNavigator();
  return (
    <Sheet title={workspace.name} onClose={onClose}>
      {SECTION_GROUPS.map(({ title, sections }) => (
        <Column key={title} gap="none">
          <SectionHeading title={title} />
          <Row gap="none" wrap>
            {sections.map((section) => (
              <View key={section} style={styles.half}>
                <OptionRow
                  label={SECTIONS[section].label}
                  icon={SECTIONS[section].icon}
                  selected={section === current}
                  onPress={() => {
                    onClose();
                    showSection(section);
                  }}
                />
              </View>
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { width: '50%' } });
