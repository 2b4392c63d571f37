import { StyleSheet, View } from 'react-native';

import { Card, optionsOf, Row, Text } from '@/components/ui';
import { radius, space, typography } from '@/constants/theme';
import type { Look } from '@/domain/pages/types';
import { useSession } from '@/hooks/core/useSession';
import { LOOK_STYLES } from '@/site/pages/looks';

const LOOKS = optionsOf<Look>({ fresh: 'Fresh', editorial: 'Editorial', bold: 'Bold' });

/** A sketch of a look, in the colours that it gives the business's pages. */
function Sketch({ look }: { look: Look }) {
  const colors = LOOK_STYLES[look].colorsFor(useSession().workspace.brand.color);
  const borderRadius = look === 'fresh' ? radius.round : 0;
  return (
    <View aria-hidden style={[styles.sketch, { backgroundColor: colors.page }]}>
      <View style={[styles.stage, { backgroundColor: colors.stage }]}>
        <Text variant="title" style={[styles[look], { color: colors.onStage }]} centered>
          Aa
        </Text>
      </View>
      <View style={[styles.button, { borderRadius, backgroundColor: colors.button }]} />
    </View>
  );
}

export function LookPicker({ value, onChange }: { value: Look; onChange: (look: Look) => void }) {
  return (
    <Row align="stretch">
      {LOOKS.map(({ value: look, label }) => (
        <Card
          key={look}
          selected={look === value}
          onPress={() => onChange(look)}
          style={styles.card}
        >
          <Sketch look={look} />
          <Text variant="label" centered>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.sm, padding: space.sm },
  sketch: { overflow: 'hidden', borderRadius: space.sm },
  stage: { paddingVertical: space.md },
  button: { alignSelf: 'center', width: '50%', height: space.md, marginVertical: space.sm },
  fresh: {},
  editorial: { fontFamily: typography.display.fontFamily, fontWeight: '400' },
  bold: { textTransform: 'uppercase' },
});
