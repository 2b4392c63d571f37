/** @jsxImportSource preact */
import type { Panel } from '../core/standIn';
import { ActionForm, Field } from '../simulator/parts';
import { DEMO_NUMBER, dialed } from './numbers';
import type { Texts } from './texts';

export function textsPanel(texts: Texts): Panel {
  return {
    title: 'Text',
    render: () => (
      <ActionForm action="text" title="Text the business" button="Send text">
        <Field name="from" label="Your number" value="+19175550142" />
        <Field name="to" label="Business number" value={DEMO_NUMBER} />
        <Field name="text" label="Message" hint="STOP, START and HELP work too" multiline />
      </ActionForm>
    ),
    actions: {
      async text({ from = '', to = '', text = '' }) {
        await texts.receiveText({ from: dialed(from), to: dialed(to), text });
        return `Texted ${to}`;
      },
    },
  };
}
