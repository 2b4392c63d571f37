import { openAuthSessionAsync } from 'expo-web-browser';

import { youtubeChannelSchema } from '@/domain/social/callables';
import { socialAccountsQuery } from '@/domain/social/queries';
import { BACK_TO_APP, NETWORK_LABELS, type Network } from '@/domain/social/types';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

const WHAT_STOPS: Record<Network, string> = {
  facebook: 'Messenger stops reaching your Inbox, and Instagram is disconnected too.',
  instagram: 'Its posts and drafts leave Tendril.',
  youtube: 'Its videos and figures leave Tendril.',
};

export function useSocialAccounts() {
  return useList(socialAccountsQuery);
}

export function useSocialAccount(network: Network) {
  return useDocument('socialAccounts', network);
}

export function useSocialSync() {
  const call = useServer();
  return useAction(() => call('syncSocialAccounts', {}));
}

/** The Owner's two actions on a network. Reconnecting is connecting again. */
export function useSocialConnection(network: Network, onDisconnected?: () => void) {
  const call = useServer();
  const { open } = useNavigator();
  const label = NETWORK_LABELS[network];
  const question = {
    title: `Disconnect ${label}?`,
    message: `${WHAT_STOPS[network]} Nothing is deleted on ${label}.`,
    confirmLabel: 'Disconnect',
    isDestructive: true,
  };
  return {
    connect: useAction(async () => {
      if (network === 'youtube') return open('YouTubeForm');
      // The server finishes the login, and the account then arrives like any other change.
      await openAuthSessionAsync((await call('startFacebookLogin', {})).url, BACK_TO_APP);
    }),
    disconnect: useConfirmedAction(question, async () => {
      await call('disconnectSocialAccount', { network });
      onDisconnected?.();
    }),
  };
}

export function useYouTubeForm() {
  const call = useServer();
  const { back } = useNavigator();
  return useSchemaForm(youtubeChannelSchema, { channel: '' }, async (fields) => {
    await call('connectYouTube', fields);
    back();
  });
}
