import { View } from 'react-native';

import { colorOf, radius, space, type ColorName } from '@/constants/theme';
import { formatCount } from '@/domain/core/text';
import { makeStyles, usePalette } from '@/hooks/core/useTheme';

import { Column, Row } from './Layout';
import { Text } from './Text';

const PLOT_HEIGHT = 120;

interface BarChartProps {
  /** What is counted, as in "Sign-ups by day". */
  label: string;
  bars: { label: string; value: number }[];
}

/** Counts over time. The axis names the first, middle and last bars. */
export function BarChart({ label, bars }: BarChartProps) {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map((bar) => bar.value));
  const ticks = new Set([bars[0], bars[Math.floor(bars.length / 2)], bars.at(-1)]);
  const spoken = bars.filter((bar) => bar.value > 0).map((bar) => `${bar.label}: ${bar.value}`);
  return (
    <Column gap="xs" accessible role="img" aria-label={[label, ...spoken].join('. ')}>
      <Text variant="caption" color="muted">
        {formatCount(most)}
      </Text>
      <Row align="flex-end" style={styles.plot}>
        {bars.map((bar) => (
          <View key={bar.label} style={[styles.bar, { height: `${(bar.value / most) * 100}%` }]} />
        ))}
      </Row>
      <Row style={styles.axis}>
        {[...ticks].map((bar) => (
          <Text key={bar?.label ?? ''} variant="caption" color="muted">
            {bar?.label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface MeterProps {
  label: string;
  value: number;
  total: number;
  /** Shown at the right in place of the value. */
  valueLabel?: string;
  color?: ColorName;
}

/** A share of a whole as a bar: one line of a funnel, of a list of sources, or of a limit. */
export function Meter({ label, value, total, valueLabel, color = 'primary' }: MeterProps) {
  const styles = useStyles();
  const backgroundColor = colorOf(usePalette(), color);
  const share = total > 0 ? Math.min(value / total, 1) : 0;
  return (
    <Column gap="xs" accessible>
      <Row>
        <Text color="softText" numberOfLines={1} fill>
          {label}
        </Text>
        <Text variant="label">{valueLabel ?? formatCount(value)}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${share * 100}%`, backgroundColor }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  plot: {
    height: PLOT_HEIGHT,
    gap: 3,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palette.primary,
  },
  axis: { justifyContent: 'space-between' },
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: palette.track },
}));
