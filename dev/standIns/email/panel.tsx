/** @jsxImportSource preact */
import type { SentLog } from '../core/sentLog';
import type { Panel } from '../core/standIn';
import { ActionForm, Field } from '../simulator/parts';
import type { Correspondent } from './correspondent';

export function emailPanel(correspondent: Correspondent, sent: SentLog): Panel {
  const latestReplyAddress = () =>
    sent
      .all()
      .flatMap(({ headers }) => headers['reply-to'] ?? [])
      .at(-1);
  return {
    title: 'Email',
    render: () => (
      <ActionForm action="write" title="Email the business" button="Send email">
        <Field name="from" label="From" value="Nina Park <nina.park@example.com>" />
        <Field
          name="to"
          label="To"
          value={latestReplyAddress()}
          hint="A workspace's address is in Settings › Channels"
        />
        <Field name="subject" label="Subject" />
        <Field name="text" label="Message" multiline />
      </ActionForm>
    ),
    actions: {
      async write({ from, to, subject, text }) {
        await correspondent.receive({ from, to, subject, text });
        return 'Sent. It reaches the Inbox in a few seconds';
      },
      async reply({ id = '', text = '' }) {
        await correspondent.reply(sent.get(id), text);
        return 'Replied. It reaches the Inbox in a few seconds';
      },
      bounce({ id = '' }) {
        correspondent.bounce(sent.get(id));
        return 'Bounced. The email shows as failed in a few seconds';
      },
    },
  };
}
