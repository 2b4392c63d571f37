import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { NO_REVIEW_LINK } from '@/domain/reviews/types';
import { withLink } from '@/domain/sales/linkMessage';
import { ALREADY_SENT, refuseUnlessSame } from '@/domain/sales/repeats';

import { logActivity } from '../contacts/activities';
import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { doc, exists, read } from '../core/documents';
import type { Caller } from '../core/server';
import { workspaceDoc } from '../core/tenants';
import { idFrom, newToken } from '../core/tokens';
import { queueTypedMessage } from '../messages/outbound/typed';
import { refuseIfReworded } from '../sales/repeatedSend';
import { personalReviewUrl } from './clicks';

export async function setReviewLink(caller: Caller, { reviewUrl }: InputOf<'setReviewLink'>) {
  await workspaceDoc(caller).update({ reviewUrl });
}

export function sendReviewRequest(caller: Caller, input: InputOf<'sendReviewRequest'>) {
  const { reviewRequestId: id, contactId, channel, subject } = input;
  if (!caller.workspace.reviewUrl) throw new Refusal('failed-precondition', NO_REVIEW_LINK);
  const messageId = idFrom('review', id);
  return atomically(caller, async (changes) => {
    const [seen, contact] = await Promise.all([
      read(doc(caller, 'reviewRequests', id)),
      readContact(caller, contactId),
    ]);
    if (exists(seen)) {
      refuseUnlessSame(seen.data(), { contactId }, ALREADY_SENT);
      return refuseIfReworded(caller, messageId, input);
    }

    const token = newToken();
    const body = withLink(input.body, 'Leave a review', personalReviewUrl(caller, token));
    await queueTypedMessage(caller, changes, { messageId, contactId, channel, subject, body });
    changes.create(seen.ref, {
      id,
      contactId,
      contactName: contact.data().name,
      channel,
      messageId,
      token,
      sentAt: caller.now(),
      clickedAt: null,
    });
    changes.requireUnchanged(contact);
    logActivity(caller, changes, {
      contactId,
      kind: 'review',
      title: 'Review requested',
      detail: `By ${caller.member.displayName}`,
      targetId: id,
    });
  });
}
