/** @jsxImportSource preact */
import { tidyLine } from '@/domain/core/text';

import type { Panel } from '../core/standIn';
import { ActionForm, Choice, Field } from '../simulator/parts';
import { DEMO_PAGE, expireToken, type Pages } from './accounts';
import type { MessengerStandIn } from './messenger';

const PHOTO = { type: 'image', payload: { url: 'https://example.com/photo.jpg' } };

export function messengerPanel(pages: Pages, messenger: MessengerStandIn): Panel {
  function PageChoice() {
    const options = Object.fromEntries(pages.names().map((name) => [name, name]));
    return <Choice name="page" label="Facebook page" options={options} />;
  }

  return {
    title: 'Messenger',
    render: () => (
      <>
        <ActionForm action="write" title="Write on Messenger" button="Send message">
          <Field name="from" label="Your name" value="Jamie Sutton" />
          <PageChoice />
          <Field
            name="text"
            label="Message"
            hint="Leave it empty to send a photo"
            multiline
            optional
          />
        </ActionForm>
        <ActionForm
          action="expire"
          title="End a page's connection"
          button="Expire its token"
          isQuiet
        >
          <PageChoice />
        </ActionForm>
      </>
    ),
    actions: {
      async write({ page = DEMO_PAGE, from = '', text = '' }) {
        const details = text ? {} : { attachments: [PHOTO] };
        await messenger.write(pages.named(page), tidyLine(from), text, details);
        return `Wrote to ${page}`;
      },
      expire({ page = DEMO_PAGE }) {
        expireToken(pages.named(page));
        return `The token of ${page} has expired. Tendril finds out when it next syncs or sends`;
      },
    },
  };
}
