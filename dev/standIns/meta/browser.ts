// Does what the Owner's browser does during a Facebook login, for tests and the demo data.

import type { Person } from '../../server/person';

function postForm(url: string, fields: Record<string, string>) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
    redirect: 'manual',
  });
}

/** Submits the stand-in's dialog, and returns the address that it sends the browser back to. */
export async function submitDialog(dialogUrl: string, fields: Record<string, string>) {
  return (await postForm(dialogUrl, fields)).headers.get('location') ?? '';
}

/** Shares one page in the dialog, and chooses it on the page that follows. */
export async function finishLogin(dialogUrl: string, pageName: string, instagram = 'linked') {
  const chooserUrl = await submitDialog(dialogUrl, { pages: pageName, instagram });
  const chooser = await (await fetch(chooserUrl)).text();
  const pageId = /name="pageId" value="(\d+)"/.exec(chooser)?.[1] ?? '';
  return postForm(chooserUrl, { pageId });
}

export async function connectPage(owner: Person, pageName: string, instagram?: 'none') {
  return finishLogin((await owner.call('startFacebookLogin')).url, pageName, instagram);
}
