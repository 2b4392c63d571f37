import { LinkRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Destination } from '@/constants/routes';
import type { Tone } from '@/constants/theme';
import { useNavigator, useSelectedName } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';

interface Setting {
  to: Destination;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  isOwnerOnly?: boolean;
}

const SETTINGS: Setting[] = [
  {
    to: ['ProfileSettings'],
    icon: 'person-outline',
    tone: 'brand',
    title: 'Profile',
    detail: 'Your name and reply alerts',
  },
  {
    to: ['BusinessSettings'],
    icon: 'storefront-outline',
    tone: 'amber',
    title: 'Business details',
    detail: 'Name, address and time zone',
  },
  {
    to: ['ChannelSettings'],
    icon: 'chatbubbles-outline',
    tone: 'blue',
    title: 'Channels',
    detail: 'Email, texts and social',
  },
  {
    to: ['BusinessNumber'],
    icon: 'call-outline',
    tone: 'green',
    title: 'Business number',
    detail: 'For texts and calls',
  },
  {
    to: ['TeamSettings'],
    icon: 'people-outline',
    tone: 'brand',
    title: 'Team',
    detail: 'Members, roles and calls',
    isOwnerOnly: true,
  },
  {
    to: ['BrandSettings'],
    icon: 'color-palette-outline',
    tone: 'red',
    title: 'Brand',
    detail: 'For your pages and emails',
  },
  {
    to: ['PaymentsAccount'],
    icon: 'card-outline',
    tone: 'blue',
    title: 'Payments account',
    detail: 'Where your money goes',
    isOwnerOnly: true,
  },
  {
    to: ['ReviewLinkSettings'],
    icon: 'star-outline',
    tone: 'amber',
    title: 'Review link',
    detail: 'Where people review you',
  },
];

export function SettingsRows() {
  const { isOwner } = useSession();
  const { open } = useNavigator();
  const selectedName = useSelectedName();
  return SETTINGS.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly).map(({ to, ...row }) => (
    <LinkRow
      key={row.title}
      {...row}
      selected={to[0] === selectedName}
      onPress={() => open(...to)}
    />
  ));
}
