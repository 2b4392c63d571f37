import type { CalendarCollections } from './calendar/types';
import type { CallCollections } from './calls/types';
import type { Activity, Contact, Tag } from './contacts/types';
import type { EventCollections } from './events/types';
import type { Conversation, Message } from './messages/types';
import type { PageCollections } from './pages/types';
import type { PaymentCollections } from './payments/types';
import type { ReviewCollections } from './reviews/types';
import type { SequenceCollections } from './sequences/types';
import type { SocialCollections } from './social/types';
import type { TaskCollections } from './tasks/types';
import type { TeamCollections } from './team/types';
import type { TemplateCollections } from './templates/types';
import type { Member } from './workspaces/types';

/** The collections under `workspaces/{id}` that members read, with the type of their documents. */
export interface Collections
  extends
    CalendarCollections,
    CallCollections,
    EventCollections,
    PageCollections,
    PaymentCollections,
    ReviewCollections,
    SequenceCollections,
    SocialCollections,
    TaskCollections,
    TeamCollections,
    TemplateCollections {
  members: Member;
  contacts: Contact;
  activities: Activity;
  tags: Tag;
  conversations: Conversation;
  messages: Message;
}

export type CollectionName = keyof Collections;
