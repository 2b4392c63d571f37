import type { PillProps } from '@/components/ui';
import { CHANNEL_ICONS, type IconName } from '@/constants/icons';
import { SECTIONS } from '@/constants/sections';
import type { Tone } from '@/constants/theme';
import type {
  EnrollmentStatus,
  Goal,
  SequenceStanding,
  StepChannel,
  Trigger,
} from '@/domain/sequences/types';

export const STEP_TILES: Record<StepChannel, { name: IconName; tone: Tone }> = {
  email: { name: CHANNEL_ICONS.email, tone: 'blue' },
  sms: { name: CHANNEL_ICONS.sms, tone: 'green' },
  task: { name: SECTIONS.tasks.icon, tone: 'amber' },
};

export const RULE_ICONS: Record<(Trigger | Goal)['kind'] | 'form', IconName> = {
  form: SECTIONS.pages.icon,
  tag: 'pricetag-outline',
  stage: 'flag-outline',
  registered: SECTIONS.events.icon,
  attended: 'checkmark-circle-outline',
  didNotAttend: 'close-circle-outline',
  bookedCall: SECTIONS.calendar.icon,
  paid: SECTIONS.payments.icon,
};

export const ENROLLMENT_PILLS: Record<EnrollmentStatus, PillProps> = {
  active: { label: 'Active', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  stopped: { label: 'Stopped', tone: 'grey' },
};

export function sequencePill(live: Pick<SequenceStanding, 'active'> | null): PillProps {
  if (!live) return { label: 'Draft', tone: 'grey' };
  return live.active ? { label: 'Live', tone: 'green' } : { label: 'Paused', tone: 'amber' };
}
