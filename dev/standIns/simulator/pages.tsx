/** @jsxImportSource preact */
import { Router, type Request } from 'express';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { SentLog } from '../core/sentLog';
import type { Panel } from '../core/standIn';
import { KEEP_LIVE, STYLE } from './assets';
import { SentDetail, SentList } from './sentViews';

type Panels = Map<string, Panel>;

/** A whole page in the simulator's look, which a stand-in can also use for a page of its own. */
export function renderStandInPage(title: string, body: ComponentChildren): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: STYLE }} />
      </head>
      <body>{body}</body>
    </html>,
  )}`;
}

function viewOf({ query }: Request) {
  const text = (name: string) => String(query[name] ?? '');
  return {
    tab: text('tab') || 'telephony',
    sentId: text('sent'),
    search: text('to').trim().toLowerCase(),
    done: text('done'),
    failed: text('failed'),
  };
}

type View = ReturnType<typeof viewOf>;

function Received({ sent, view: { tab, sentId, search } }: { sent: SentLog; view: View }) {
  const opened = sent.all().find(({ id }) => id === sentId);
  return opened ? (
    <section>
      <a href={`/?${new URLSearchParams({ tab })}`}>‹ Everything sent</a>
      <SentDetail sent={opened} />
    </section>
  ) : (
    <section>
      <h2>What the business sent</h2>
      <form>
        <input type="hidden" name="tab" value={tab} />
        <input
          type="search"
          name="to"
          value={search}
          aria-label="Recipient"
          placeholder="Filter by phone or email"
        />
      </form>
      <SentList
        tab={tab}
        entries={sent.all().filter(({ to }) => to.toLowerCase().includes(search))}
      />
    </section>
  );
}

function Simulator({ panels, sent, view }: { panels: Panels; sent: SentLog; view: View }) {
  return (
    <>
      <header>
        <h1>Tendril simulator</h1>
        <p>Play the customer. Nothing here leaves this computer.</p>
      </header>
      {view.done && (
        <p class="notice" role="status">
          {view.done}
        </p>
      )}
      {view.failed && (
        <p class="notice" role="alert">
          {view.failed}
        </p>
      )}
      <main>
        <section>
          <nav>
            {[...panels].map(([name, { title }]) => (
              <a href={`/?tab=${name}`} aria-current={name === view.tab ? 'page' : undefined}>
                {title}
              </a>
            ))}
          </nav>
          {panels.get(view.tab)?.render()}
        </section>
        <Received sent={sent} view={view} />
      </main>
      <script dangerouslySetInnerHTML={{ __html: KEEP_LIVE }} />
    </>
  );
}

export function simulatorPages(panels: Panels, sent: SentLog) {
  return Router()
    .get('/', (request, response) => {
      const simulator = <Simulator panels={panels} sent={sent} view={viewOf(request)} />;
      response.send(renderStandInPage('Tendril simulator', simulator));
    })
    .post('/', async (request, response) => {
      const { tab } = viewOf(request);
      const { _panel: panelName, _action: actionName, ...fields } = request.body;
      const outcome = new URLSearchParams({ tab });
      try {
        const action = panels.get(panelName || tab)?.actions[actionName];
        if (!action) throw new Error('The simulator has no such action');
        outcome.set('done', await action(fields));
      } catch (error) {
        outcome.set('failed', error instanceof Error ? error.message : String(error));
      }
      response.redirect(303, `/?${outcome}`);
    });
}
