import { IconButton } from '@/components/ui';
import type { Action } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useStore';

/** Does what pulling the list down does, for whoever cannot or would not pull. */
export function SyncButton({ sync }: { sync: Action }) {
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon="refresh"
      label="Sync now"
      disabled={!isOnline || sync.isRunning}
      onPress={sync.run}
    />
  );
}
