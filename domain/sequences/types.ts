import type { AboutContact, Stage } from '@/domain/contacts/types';
import type { Instant } from '@/domain/core/time';
import type { Draft } from '@/domain/drafts/types';

export const STEP_CHANNELS = ['email', 'sms', 'task'] as const;
export type StepChannel = (typeof STEP_CHANNELS)[number];

export const DELAY_UNITS = ['minutes', 'hours', 'days'] as const;
type DelayUnit = (typeof DELAY_UNITS)[number];

export interface Delay {
  amount: number;
  unit: DelayUnit;
}

/** Something that a contact has or lacks. */
export type Trait = { kind: 'tag'; tag: string } | { kind: 'stage'; stage: Stage };

export type Condition = Trait & { has: boolean };

export interface Step {
  /** Outlasts every edit, which is how nobody gets a step twice. */
  id: string;
  channel: StepChannel;
  /** Counted from the step before. */
  delay: Delay;
  subject: string;
  /** The message, or the task's title. */
  body: string;
  /** Where `{{page_link}}` leads. */
  pageId: string | null;
  /** Who gets the task. Null is the member in charge of the contact. */
  assigneeId: string | null;
  onlyIf: Condition | null;
}

export const EVENT_TRIGGERS = ['registered', 'attended', 'didNotAttend'] as const;
export type EventTriggerKind = (typeof EVENT_TRIGGERS)[number];

/** A form is not among these, since its trigger is a `FormLink`. */
export type Trigger = { kind: 'tag'; tag: string } | { kind: EventTriggerKind; eventId: string };

export type Goal =
  Trait | { kind: 'registered'; eventId: string } | { kind: 'bookedCall' } | { kind: 'paid' };

/** Whole hours on the workspace's clocks. */
export interface SendingHours {
  isOn: boolean;
  from: number;
  until: number;
}

export interface SequenceContent {
  title: string;
  steps: Step[];
  triggers: Trigger[];
  /** Reaching any of them ends the sequence for that contact. */
  goals: Goal[];
  allowsReentry: boolean;
  sendingHours: SendingHours;
}

export interface SequenceStanding {
  /** False while it is paused. */
  active: boolean;
  /** The revision of the draft that was published. */
  revision: number;
}

export type SequenceDraft = Draft<SequenceContent, SequenceStanding>;

/** A sequence as it was published, under its draft's id. This is what runs. */
export interface LiveSequence extends SequenceContent {
  id: string;
  active: boolean;
  /** Rises whenever its enrollments must be planned anew. */
  version: number;
  /** `triggers` in a form that a query can match. */
  triggerKeys: string[];
  /** The events that its triggers and goals name. */
  eventIds: string[];
  /** The slug of each page that a step links to, by the page's id. */
  pageSlugs: Record<string, string>;
  /** The name of the member who published it. */
  sender: string;
}

/** The one link between a page and the sequence that its form starts, under the page's id. */
interface FormLink {
  id: string;
  sequenceId: string;
}

export const ENROLLMENT_STATUSES = ['active', 'completed', 'stopped'] as const;
export type EnrollmentStatus = (typeof ENROLLMENT_STATUSES)[number];

export type StopReason =
  | 'replied'
  | 'goal'
  | 'optedOut'
  | 'byHand'
  | 'contactDeleted'
  | 'merged'
  | 'registrationChanged'
  | 'sequenceDeleted';

type StepResponse = 'replied' | 'optedOut';

/** A step that an enrollment has behind it. */
export interface StepRecord {
  stepId: string;
  channel: StepChannel;
  /** When it was taken and, once its message is known to have gone, when that was. */
  at: Instant;
  /** Null for a task, and for a step that was skipped. */
  messageId: string | null;
  skipReason: string | null;
  /** Kept so that each counts once in the step's results. */
  responses: StepResponse[];
}

/** One contact's way through one sequence. */
export interface Enrollment extends AboutContact {
  id: string;
  workspaceId: string;
  sequenceId: string;
  sequenceName: string;
  /** The version of the sequence that `aheadStepIds` and `nextRunAt` were planned by. */
  version: number;
  status: EnrollmentStatus;
  stopReason: StopReason | null;
  /** True from the reply that stopped it until a member, or a later event, settles the matter. */
  mayContinue: boolean;
  /** How many steps are behind it. */
  currentStep: number;
  history: StepRecord[];
  aheadStepIds: string[];
  /** What the delays are counted from. */
  startsAt: Instant;
  /** Null once it has ended, and while it waits for a paused sequence. */
  nextRunAt: Instant | null;
  /** The registration or request behind it, which enrolls a contact only once. */
  causeId: string | null;
  /** The registration that fills the event's merge fields. */
  registration: { id: string; eventId: string } | null;
  /** They signed up themselves, so they expect an answer at any hour. */
  isSignUp: boolean;
  allowsTexts: boolean;
  createdAt: Instant;
  endedAt: Instant | null;
}

export type StepCount = 'sent' | 'failed' | 'skipped' | 'clicked' | StepResponse;

export type CountKey = EnrollmentStatus | `stopped:${StopReason}` | `step:${string}:${StepCount}`;

/** One of the few documents that add up to a sequence's results. */
export interface SequenceStats {
  id: string;
  sequenceId: string;
  /** By `CountKey`. */
  counts: Record<string, number>;
}

export interface SequenceCollections {
  sequences: SequenceDraft;
  liveSequences: LiveSequence;
  formLinks: FormLink;
  enrollments: Enrollment;
  sequenceStats: SequenceStats;
}
