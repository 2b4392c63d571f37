import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomClearance, Card, Column, LinkRow, SectionHeading, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { fillBlanks } from '@/domain/pages/blanks';
import { BLANK_PAGE, PAGE_TEMPLATES } from '@/domain/pages/templates';
import { BLANK_EXAMPLES } from '@/domain/pages/templates/examples';
import type { PageContent } from '@/domain/pages/types';
import { useLayout } from '@/hooks/core/useTheme';

import { PageThumbnail } from './PageThumbnail';

const CHOICES = Object.values(PAGE_TEMPLATES).map((template) => ({
  ...template,
  example: fillBlanks(template.content, BLANK_EXAMPLES),
}));

export function TemplateGallery({ onPick }: { onPick: (content: PageContent) => void }) {
  const { isTablet, isWideTablet } = useLayout();
  const paddingBottom = useContext(BottomClearance);
  const tabletColumns = isWideTablet ? 3 : 2;
  const columns = isTablet ? tabletColumns : 1;
  return (
    <ScrollView contentContainerStyle={[styles.gallery, { paddingBottom }]}>
      <LinkRow
        icon="add"
        title="Blank page"
        detail="Add your own blocks"
        onPress={() => onPick(BLANK_PAGE)}
      />
      <SectionHeading title="Or start from a template" />
      <View style={styles.grid}>
        {CHOICES.map(({ name, summary, content, example }) => (
          <View key={name} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Card onPress={() => onPick(content)} style={styles.card}>
              <PageThumbnail content={example} />
              <Column gap="none">
                <Text variant="strong">{name}</Text>
                <Text variant="small" color="muted">
                  {summary}
                </Text>
              </Column>
            </Card>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: space.md, padding: space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  card: { flexGrow: 1, justifyContent: 'flex-start' },
});
