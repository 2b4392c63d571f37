import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import type { Loadable } from '@/hooks/core/useLive';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles, usePalette } from '@/hooks/core/useTheme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The next step. */
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Text variant="strong" style={styles.words} centered>
        {title}
      </Text>
      {text ? (
        <Text color="muted" style={styles.words} centered>
          {text}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function Spinner() {
  const styles = useStyles();
  return (
    <View accessible aria-label="Loading" style={styles.state}>
      <ActivityIndicator size="large" color={usePalette().primary} />
    </View>
  );
}

/** What stands in for data that is not here: an error with Retry, an offline note or a spinner. */
export function NotLoaded({ source }: { source: Loadable<unknown> }) {
  const isOnline = useIsOnline();
  if (source.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This couldn't be loaded"
        text={source.error}
        action={{ label: 'Retry', onPress: source.retry }}
      />
    );
  }
  if (isOnline) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not saved on this device"
      text="It will load as soon as you're back online."
    />
  );
}

interface LoadedProps<Value> {
  source: Loadable<Value | null>;
  /** Completes "This … no longer exists". */
  noun: string;
  children: (value: Value) => ReactNode;
}

/** Draws its children once there is a value, and until then the state that explains why not. */
export function Loaded<Value>({ source, noun, children }: LoadedProps<Value>) {
  if (source.value === undefined) return <NotLoaded source={source} />;
  if (source.value === null) {
    return <EmptyState icon="trash-outline" title={`This ${noun} no longer exists`} />;
  }
  return children(source.value);
}

const useStyles = makeStyles((palette) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    marginBottom: space.xs,
    padding: space.lg + 2,
    borderRadius: radius.round,
    backgroundColor: palette.tones.brand.fill,
  },
  words: { maxWidth: 340 },
  action: { marginTop: space.sm },
}));
