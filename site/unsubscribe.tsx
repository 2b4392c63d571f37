/** @jsxImportSource preact */
import type { Business } from './business';
import type { RenderedPage } from './document';
import { renderNotice } from './notice';

export function renderUnsubscribePage(business: Business, isUnsubscribed: boolean): RenderedPage {
  if (isUnsubscribed) {
    return renderNotice({
      business,
      title: "You're unsubscribed",
      text: `${business.name} won't email you again. Changed your mind?`,
      children: (
        <form method="post">
          <input type="hidden" name="choice" value="subscribe" />
          <button className="button quiet">Subscribe again</button>
        </form>
      ),
    });
  }
  return renderNotice({
    business,
    title: 'Stop these emails?',
    text: `You'll get no more email from ${business.name}. You can come back at any time.`,
    children: (
      <form method="post">
        <button className="button">Unsubscribe</button>
      </form>
    ),
  });
}
