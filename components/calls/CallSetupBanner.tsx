import { Banner } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import type { SetupGap } from '@/hooks/useCalls';

const GAPS = {
  number: {
    text: 'Calls need a business number.',
    fix: 'Choose one',
    advice: 'Ask the Owner to choose one.',
    screen: 'BusinessNumber',
  },
  duty: {
    text: 'Nobody is on duty, so calls go straight to voicemail.',
    fix: 'Open Team',
    advice: 'The Owner can put you on duty.',
    screen: 'TeamSettings',
  },
} as const;

/** Says what is missing for calls to work, and takes the Owner to where it is mended. */
export function CallSetupBanner({ gap }: { gap: SetupGap }) {
  const { isOwner } = useSession();
  const { open } = useNavigator();
  if (gap === 'service') {
    const text = 'Calls need a phone service. Ask whoever runs Tendril for you to connect one.';
    return <Banner tone="amber" title="Not connected" text={text} />;
  }
  const { text, fix, advice, screen } = GAPS[gap];
  return (
    <Banner
      tone="amber"
      text={isOwner ? text : `${text} ${advice}`}
      action={isOwner && { label: fix, onPress: () => open(screen) }}
    />
  );
}
