/** @jsxImportSource preact */
import { BACK_TO_APP } from '@/domain/social/types';

import type { RenderedPage } from '../document';
import { renderNotice } from '../notice';

const CHOICE_CSS = `form .button{margin-top:12px}
.cancel{display:block;padding:10px;text-align:center}
.choice{text-align:left}
.choice small{display:block;color:#4a4f57;font-size:15px;font-weight:400}
.choice:disabled{border-color:#e4e4e0;background:#f5f5f3;color:#4a4f57;cursor:default}`;

export interface PageChoice {
  id: string;
  name: string;
  note: string;
  isTaken: boolean;
}

interface Chooser {
  workspaceName: string;
  choices: PageChoice[];
}

/** The form posts to the page's own address, whose query proves who logged in. */
export function renderPageChooser({ workspaceName, choices }: Chooser): RenderedPage {
  return renderNotice({
    title: 'Choose a Facebook page',
    text: `Everyone in the Tendril workspace “${workspaceName}” will be able to read and answer its messages, and to post as it.`,
    extraCss: CHOICE_CSS,
    children: (
      <>
        <form method="post">
          {choices.map(({ id, name, note, isTaken }) => (
            <button className="button quiet choice" name="pageId" value={id} disabled={isTaken}>
              {name}
              <small>{note}</small>
            </button>
          ))}
        </form>
        <a className="cancel" href={BACK_TO_APP}>
          Cancel
        </a>
      </>
    ),
  });
}

export function renderLoginEnd(title: string, text: string): RenderedPage {
  const back = (
    <a className="button" href={BACK_TO_APP}>
      Back to Tendril
    </a>
  );
  return renderNotice({ title, text, children: back });
}
