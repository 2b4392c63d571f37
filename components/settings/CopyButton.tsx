import { IconButton } from '@/components/ui';
import { copyText } from '@/services/clipboard';

export function CopyButton({ what, text }: { what: string; text: string }) {
  return (
    <IconButton
      kind="soft"
      icon="copy-outline"
      label={`Copy ${what.toLowerCase()}`}
      onPress={() => copyText(what, text)}
    />
  );
}
