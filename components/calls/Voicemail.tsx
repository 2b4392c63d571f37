import { VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { radius } from '@/constants/theme';
import type { CallFacts } from '@/domain/calls/types';
import { formatElapsed } from '@/domain/calls/wording';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles } from '@/hooks/core/useTheme';
import {
  useVoicemailPlayback,
  useVoicemailPlayer,
  type PlayerReports,
} from '@/hooks/useVoicemailPlayer';

const REWIND_SECONDS = 5;

interface SoundProps extends PlayerReports {
  link: string;
  ref: Ref<VideoPlayer>;
}

/** Mounted only during playback: a native player is costly, and on iOS it can mute a call. */
function Sound({ link, ref, ...reports }: SoundProps) {
  const styles = useStyles();
  const player = useVoicemailPlayer(link, reports);
  useImperativeHandle(ref, () => player, [player]);
  return <VideoView player={player} nativeControls={false} style={styles.noPicture} />;
}

function Player({ call }: { call: CallFacts }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const sound = useRef<VideoPlayer>(null);
  const { playback, start, reports } = useVoicemailPlayback(call.id);
  const { isPlaying = false, position = 0 } = playback ?? {};
  const percent = Math.min(100, (100 * position) / Math.max(1, call.durationSeconds));

  function playOrPause() {
    if (!playback) return start.run();
    // A player that is still loading reports neither.
    reports.onChange({ isPlaying: !isPlaying });
    return isPlaying ? sound.current?.pause() : sound.current?.play();
  }

  return (
    <Row>
      <IconButton
        kind="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause voicemail' : 'Play voicemail'}
        disabled={!playback && (start.isRunning || !isOnline)}
        onPress={playOrPause}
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
        disabled={!playback}
        onPress={() => sound.current?.seekBy(-REWIND_SECONDS)}
      />
      {playback && <Sound ref={sound} link={playback.link} {...reports} />}
    </Row>
  );
}

/** A voicemail's player, with its transcript under it. */
export function Voicemail({ call }: { call: CallFacts }) {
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
