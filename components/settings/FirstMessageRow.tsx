import { LinkRow } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useHasNoMessages } from '@/hooks/useSettings';

/** A new workspace's next step. It goes away with the first message. */
export function FirstMessageRow() {
  const { open } = useNavigator();
  if (!useHasNoMessages()) return null;
  return (
    <LinkRow
      icon="paper-plane-outline"
      title="Send your first message"
      detail="Add yourself as a contact to try it"
      onPress={() => open('ContactForm', {})}
    />
  );
}
