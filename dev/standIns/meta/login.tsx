/** @jsxImportSource preact */
import { Router } from 'express';

import { tidyLine } from '@/domain/core/text';

import { renderStandInPage } from '../simulator/pages';
import { ActionForm, Choice, Field } from '../simulator/parts';
import { DEMO_PAGE, type Page, type Pages } from './accounts';
import { APP, GraphProblem, pageOfEdge, pageTokenOf, tokenOf, type GraphStandIn } from './graph';

export const DIALOG_PATH = '/dialog/oauth';

const USUAL_PAGES = [DEMO_PAGE, 'Willow & Fern Workshops', 'Linden Row Flower Market'];

function Dialog({ scope }: { scope: string }) {
  return (
    <section>
      <ActionForm action="allow" title="Log in with Facebook (stand-in)" button="Continue">
        <p>Tendril asks for: {scope.replaceAll(',', ', ')}</p>
        <Field
          name="pages"
          label="The pages that you manage"
          hint="One on each line. A new name makes a new page."
          value={USUAL_PAGES.join('\n')}
          multiline
          optional
        />
        <Choice
          name="instagram"
          label="Instagram"
          options={{ linked: 'Each page has an account', none: 'None has an account' }}
        />
      </ActionForm>
      <ActionForm action="deny" button="Cancel" isQuiet />
    </section>
  );
}

function toAccountNode(page: Page) {
  const instagram = { id: page.instagram.id, username: page.instagram.name };
  return {
    id: page.id,
    name: page.name,
    access_token: pageTokenOf(page),
    instagram_business_account: page.isInstagramLinked ? instagram : undefined,
  };
}

/** Serves the token exchange and the list of pages, and returns the routes of the dialog. */
export function serveLogin(graph: GraphStandIn, pages: Pages) {
  const codes = new Map<unknown, { redirectUri: unknown; shared: Page[] }>();
  const userTokens = new Map<unknown, Page[]>();

  function spendCode(code: unknown, redirectUri: unknown) {
    const grant = codes.get(code);
    codes.delete(code);
    return grant?.redirectUri === redirectUri ? grant?.shared : undefined;
  }

  graph.api.get('/oauth/access_token', ({ query }, response) => {
    if (query.client_id !== APP.appId || query.client_secret !== APP.appSecret) {
      throw new GraphProblem(1, 'Error validating client secret.');
    }
    const shared =
      query.grant_type === 'fb_exchange_token'
        ? userTokens.get(query.fb_exchange_token)
        : spendCode(query.code, query.redirect_uri);
    if (!shared) throw new GraphProblem(100, 'This authorization code has been used.', 36009);
    const token = `EAAuser.${crypto.randomUUID()}`;
    userTokens.set(token, shared);
    response.json({ access_token: token, token_type: 'bearer', expires_in: 5_183_944 });
  });

  graph.api.get('/me/accounts', (request, response) => {
    const shared = userTokens.get(tokenOf(request));
    if (!shared) throw new GraphProblem(190, 'Invalid OAuth access token.');
    response.json(pageOfEdge(request, shared.map(toAccountNode)));
  });

  function grantCode(redirectUri: unknown, names: string, isInstagramLinked: boolean) {
    const shared = names.split('\n').map(tidyLine).filter(Boolean).map(pages.named);
    for (const page of shared) page.isInstagramLinked = isInstagramLinked;
    const code = crypto.randomUUID();
    codes.set(code, { redirectUri, shared });
    return code;
  }

  return Router()
    .get(DIALOG_PATH, ({ query }, response) => {
      response.send(renderStandInPage('Log in with Facebook', <Dialog scope={`${query.scope}`} />));
    })
    .post(DIALOG_PATH, ({ query, body }, response) => {
      const outcome: Record<string, string> =
        body._action === 'deny'
          ? { error: 'access_denied', error_reason: 'user_denied' }
          : { code: grantCode(query.redirect_uri, body.pages, body.instagram !== 'none') };
      const answer = new URLSearchParams({ ...outcome, state: `${query.state}` });
      response.redirect(303, `${query.redirect_uri}?${answer}`);
    });
}
