import { readData } from '@/functions/src/core/documents';
import type { Server, SignedInUser } from '@/functions/src/core/server';
import { workspaces, workspaceSlugs } from '@/functions/src/core/tenants';
import { releaseNumber } from '@/functions/src/workspaces/businessNumber';
import { accountDoc } from '@/functions/src/workspaces/members';

import { LOOPBACK, PORTS } from '../../addresses';
import { googleIdTokenFor, MEMBER_LOGIN, OWNER_LOGIN, type TestLogin } from '../../logins';
import { createBusiness } from '../../server/business';
import type { Host } from '../../server/host';
import { DEMO_NUMBER } from '../../standIns/telephony/numbers';
import { DEMO_ZONE } from './demo';

const SLUG = 'demo';

const DETAILS = {
  name: 'Willow & Fern Garden Design',
  country: 'US',
  timezone: DEMO_ZONE,
  currency: 'USD',
  postalAddress: '214 Linden Row, Brooklyn, NY 11215',
};

/** Signs in as the dev app does, which creates the user on the first time. */
async function signInWithGoogle(login: TestLogin): Promise<SignedInUser> {
  const api = `http://${LOOPBACK}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;
  const credential = new URLSearchParams({
    providerId: 'google.com',
    id_token: googleIdTokenFor(login),
  });
  const response = await fetch(`${api}/accounts:signInWithIdp?key=demo`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ requestUri: 'http://localhost', postBody: credential.toString() }),
  });
  if (!response.ok) throw new Error(`${login.email} could not sign in: ${await response.text()}`);
  const { localId } = (await response.json()) as { localId: string };
  return { uid: localId, email: login.email, name: login.name };
}

/** Deletes the last demo workspace, and every top-level document that leads to it. */
async function eraseDemo(server: Server) {
  await releaseNumber(server, DEMO_NUMBER);
  const signpost = await readData(workspaceSlugs(server).doc(SLUG));
  if (!signpost) return;
  for (const collection of await server.db.listCollections()) {
    const { docs } = await collection.where('workspaceId', '==', signpost.workspaceId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  await server.db.recursiveDelete(workspaces(server).doc(signpost.workspaceId));
}

export async function recreateDemoWorkspace(host: Host) {
  const owner = await signInWithGoogle(OWNER_LOGIN);
  const member = await signInWithGoogle(MEMBER_LOGIN);
  await eraseDemo(host.server);
  // The owner may have moved to another workspace since, and could then not create this one.
  await accountDoc(host.server, owner.uid).delete();

  // A slug comes from a workspace's first name, and stays when it is renamed.
  const firstDetails = { ...DETAILS, name: SLUG, number: DEMO_NUMBER };
  const business = await createBusiness(host, { ...firstDetails, owner, member });
  await business.owner.call('updateBusiness', DETAILS);
  return business;
}
