import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useContext } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { BottomClearance, Column, EmptyState, ScrollBody, Spinner } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';
import type { Door } from '@/hooks/useDoor';
import { useCameraAccess, useTicketScanner } from '@/hooks/useTicketScanner';
import { showProblem } from '@/services/toast';

import { ScanResult } from './ScanResult';

function Viewfinder({ door }: { door: Door }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { onCode, ...result } = useTicketScanner(door);
  return (
    <Column fill style={[styles.scanner, { paddingBottom: useContext(BottomClearance) }]}>
      <View style={styles.window}>
        {isFocused && (
          <CameraView
            aria-label="Camera"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={() => showProblem("The camera won't start. Check guests in by name")}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.frame} />
      </View>
      <ScanResult {...result} />
    </Column>
  );
}

export function TicketScanner({ door }: { door: Door }) {
  const { permission, request } = useCameraAccess();
  if (!permission) return <Spinner />;
  if (permission.granted) return <Viewfinder door={door} />;
  return (
    <ScrollBody>
      <EmptyState
        icon="camera-outline"
        title="Enable the camera to scan tickets"
        text="It is used only to read QR codes. Without it, check guests in by name."
        action={
          permission.canAskAgain
            ? { label: 'Allow camera', onPress: request }
            : { label: 'Open Settings', onPress: () => Linking.openSettings() }
        }
      />
    </ScrollBody>
  );
}

const useStyles = makeStyles((palette) => ({
  scanner: { padding: space.lg },
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: palette.bar,
  },
  frame: {
    height: '60%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: palette.onBar,
  },
}));
