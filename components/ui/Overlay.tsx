import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { hideConfirmation } from '@/services/toast';

interface Overlays {
  /** From the lowest to the topmost. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<Overlays>({ openIds: [], setOpenIds: () => {} });

// Paper's portals leave whatever they cover within a screen reader's reach.
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/** Draws the overlays of its children above them. They see only the contexts around the host. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const overlays = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <Layer isCovered={openIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayContext>
  );
}

/** Lifts a sheet or a dialog above the screen, and clears away what would cover it. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const { openIds, setOpenIds } = useContext(OverlayContext);
  useEffect(() => {
    Keyboard.dismiss();
    hideConfirmation();
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((each) => each !== id));
  }, [id, setOpenIds]);
  return (
    <Portal>
      <Layer isCovered={openIds.slice(0, -1).includes(id)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
