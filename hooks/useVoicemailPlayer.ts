import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useKeptState } from './core/useKeptState';
import { useServer } from './core/useServer';

const SECONDS_BETWEEN_UPDATES = 0.25;

interface Playback {
  link: string;
  isPlaying: boolean;
  position: number;
}

export interface PlayerReports {
  onChange: (change: Partial<Playback>) => void;
  onStop: () => void;
}

/** A voicemail's playback, from Play until it ends, another one starts or its screen is left. */
export function useVoicemailPlayback(callId: string) {
  const ask = useServer();
  const isFocused = useIsFocused();
  const [lastStartedId, setLastStartedId] = useKeptState('calls.voicemail', '');
  const [playback, setPlayback] = useState<Playback | null>(null);
  if (playback && (!isFocused || lastStartedId !== callId)) setPlayback(null);

  // Links run out, so each start asks for a new one.
  const start = useAction(async () => {
    setLastStartedId(callId);
    const { url } = await ask('getRecordingLink', { callId });
    setPlayback({ link: url, isPlaying: true, position: 0 });
  });
  const reports: PlayerReports = {
    onChange: (change) => setPlayback((before) => before && { ...before, ...change }),
    onStop: () => setPlayback(null),
  };
  return { playback, start, reports };
}

/** Plays a link at once, for as long as its component is mounted. */
export function useVoicemailPlayer(link: string, { onChange, onStop }: PlayerReports): VideoPlayer {
  const player = useVideoPlayer(link, (created) => {
    created.timeUpdateEventInterval = SECONDS_BETWEEN_UPDATES;
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => onChange({ isPlaying }));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onChange({ position: currentTime }));
  useEventListener(player, 'playToEnd', onStop);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    onStop();
    showProblem("This voicemail couldn't be played. Try again in a moment");
  });
  useEffect(() => {
    player.play();
  }, [player]);
  return player;
}
