import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colorOf, radius, space, type ColorName } from '@/constants/theme';
import { useConfirm } from '@/hooks/core/useConfirm';
import { usePalette } from '@/hooks/core/useTheme';
import type { AppCall } from '@/services/appCall';

interface CallButtonProps {
  label: string;
  icon: IconName;
  ink: ColorName;
  fill: ColorName;
  /** Turns a handset face down. */
  isTurned?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function CallButton({ label, icon, ink, fill, isTurned, ...touchable }: CallButtonProps) {
  const backgroundColor = colorOf(usePalette(), fill);
  return (
    <Touchable {...touchable} aria-label={label} style={styles.button}>
      <View style={[styles.disc, isTurned && styles.turned, { backgroundColor }]}>
        <Icon name={icon} size={30} color={ink} />
      </View>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

function useAskBeforeLeaving() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(true, async ({ data }) => {
    const mayLeave = await confirm({
      title: 'Leave and end this call?',
      confirmLabel: 'End call',
      cancelLabel: 'Keep talking',
      isDestructive: true,
    });
    if (mayLeave) navigation.dispatch(data.action);
  });
}

/** What only a call with its audio in the app needs: mute, and a screen that stays open and on. */
export function AppCallControls({ appCall }: { appCall: AppCall }) {
  const [isMuted, setIsMuted] = useState(false);
  useAskBeforeLeaving();
  // Android takes the microphone from an app whose screen has gone to sleep.
  useKeepAwake('call', { suppressDeactivateWarnings: true });

  function toggleMute() {
    appCall.setMuted(!isMuted);
    setIsMuted(!isMuted);
  }

  return isMuted ? (
    <CallButton label="Unmute" icon="mic-off" ink="page" fill="text" onPress={toggleMute} />
  ) : (
    <CallButton label="Mute" icon="mic-outline" ink="text" fill="track" onPress={toggleMute} />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 96, alignItems: 'center', gap: space.sm },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  turned: { transform: [{ rotate: '135deg' }] },
});
