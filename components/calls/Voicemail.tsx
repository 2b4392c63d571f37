import { VideoView } from 'expo-video';
import { View } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { radius } from '@/constants/theme';
import type { Call } from '@/domain/calls/types';
import { formatElapsed } from '@/domain/calls/wording';
import { makeStyles } from '@/hooks/core/useTheme';
import { useVoicemailPlayer } from '@/hooks/useVoicemailPlayer';

const REWIND_SECONDS = 5;

function Player({ call }: { call: Call }) {
  const styles = useStyles();
  const { player, isStarted, isPlaying, position, toggle } = useVoicemailPlayer(call.id);
  const percent = Math.min(100, (100 * position) / Math.max(1, call.durationSeconds));
  return (
    <Row>
      <IconButton
        kind="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause voicemail' : 'Play voicemail'}
        disabled={toggle.isRunning}
        onPress={toggle.run}
      />
      <View style={styles.track}>
        <View style={[styles.heard, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="muted" style={styles.clock}>
        {formatElapsed(position)} / {formatElapsed(call.durationSeconds)}
      </Text>
      <IconButton
        icon="play-back-outline"
        label={`Rewind ${REWIND_SECONDS} seconds`}
        disabled={!isStarted}
        onPress={() => player.seekBy(-REWIND_SECONDS)}
      />
      <VideoView player={player} nativeControls={false} style={styles.noPicture} />
    </Row>
  );
}

/** A voicemail's player, with its transcript under it. */
export function Voicemail({ call }: { call: Call }) {
  const { transcript } = call;
  const whyNone = transcript === null ? 'No transcript yet' : 'No words could be made out';
  return (
    <Column>
      <Player call={call} />
      <Column gap="xs">
        <Text variant="caption" color="muted">
          Transcript
        </Text>
        <Text color={transcript ? 'text' : 'muted'} selectable>
          {transcript || whyNone}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    flex: 1,
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  heard: { height: '100%', backgroundColor: palette.primary },
  clock: { fontVariant: ['tabular-nums'] },
  noPicture: { position: 'absolute', width: 0, height: 0 },
}));
