import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Channel } from '@/domain/messages/types';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  sms: 'chatbubble-outline',
  email: 'mail-outline',
  messenger: 'logo-facebook',
  call: 'call-outline',
};
