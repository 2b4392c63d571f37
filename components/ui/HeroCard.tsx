import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

import { Column, Row } from './Layout';
import { Text } from './Text';

const RING_SIZES = [90, 160, 230];

/** The green card with faint rings. Text on it is `onHero` or `onHeroSoft`. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column style={styles.hero}>
      {RING_SIZES.map((size) => (
        <View
          key={size}
          style={[
            styles.ring,
            { width: size, height: size, top: 30 - size / 2, right: 40 - size / 2 },
          ]}
        />
      ))}
      {children}
    </Column>
  );
}

interface Figure {
  label: string;
  value: string;
}

/** One big number, and smaller ones in a row under it. */
export function ResultsCard({ main, others = [] }: { main: Figure; others?: Figure[] }) {
  return (
    <HeroCard>
      <Column gap="none" accessible>
        <Text variant="label" color="onHeroSoft">
          {main.label}
        </Text>
        <Text variant="figure" color="onHero">
          {main.value}
        </Text>
      </Column>
      {others.length > 0 && (
        <Row gap="xl" wrap>
          {others.map(({ label, value }) => (
            <Column key={label} gap="none" accessible>
              <Text variant="heading" color="onHero">
                {value}
              </Text>
              <Text variant="small" color="onHeroSoft">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const useStyles = makeStyles((palette) => ({
  hero: {
    padding: space.lg + 2,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.hero,
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.round,
    borderWidth: 18,
    borderColor: palette.heroRing,
  },
}));
