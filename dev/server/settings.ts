import type { Settings } from '@/functions/src/core/server';

export function devSettings(publicUrl: string): Settings {
  return {
    publicUrl,
    workspaceCreators: ['*'],
    dailyEmails: 2000,
    dailyTexts: 1000,
    signingKey: 'a-signing-key-for-development-only',
  };
}
