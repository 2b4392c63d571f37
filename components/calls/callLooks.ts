import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { CallFacts } from '@/domain/calls/types';
import { kindOfCall, type CallKind } from '@/domain/calls/wording';

const LOOKS: Record<CallKind, { label: string; tone: Tone; icon: IconName }> = {
  ringing: { label: 'Ringing', tone: 'brand', icon: 'call-outline' },
  incoming: { label: 'Incoming', tone: 'green', icon: 'call-outline' },
  missed: { label: 'Missed', tone: 'red', icon: 'call-outline' },
  voicemail: { label: 'Voicemail', tone: 'amber', icon: 'recording-outline' },
  outgoing: { label: 'Outgoing', tone: 'blue', icon: 'call-outline' },
  unanswered: { label: 'No answer', tone: 'grey', icon: 'call-outline' },
  failed: { label: 'Failed', tone: 'red', icon: 'alert-circle-outline' },
};

export function lookOfCall(call: CallFacts) {
  return LOOKS[kindOfCall(call)];
}
