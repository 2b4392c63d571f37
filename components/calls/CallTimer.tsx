import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { formatElapsed } from '@/domain/calls/wording';
import { SECOND } from '@/domain/core/time';

/** Counts from when it appears, since the device's clock need not agree with the gateway's. */
export function CallTimer() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - start) / SECOND)), SECOND);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="figure" color="onHero" role="timer" style={styles.digits}>
      {formatElapsed(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
