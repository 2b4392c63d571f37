import { randomUUID } from 'node:crypto';

import type { Query } from 'firebase-admin/firestore';

import type { InputOf } from '@/domain/callables';
import type { CollectionName, Collections } from '@/domain/collections';
import type { Role } from '@/domain/workspaces/types';
import type { SignedInUser, Tenant } from '@/functions/src/core/server';
import { findTenant } from '@/functions/src/core/tenants';
import { inboxAddressOf } from '@/functions/src/messages/email/addressing';
import { accountDoc, newMember } from '@/functions/src/workspaces/members';

import type { IncomingEmail } from '../standIns/email/compose';
import type { IncomingText } from '../standIns/telephony/texts';
import type { Host } from './host';
import { personOn } from './person';

/** Shortcuts for reading a workspace and for making things happen to it. */
function businessOn(host: Host, id: string) {
  const { server, standIns } = host;
  const collection = (name: string) => server.db.collection(`workspaces/${id}/${name}`);

  /** The server with the workspace as it is now. */
  async function tenant(): Promise<Tenant> {
    const found = await findTenant(server, id);
    if (!found) throw new Error(`There is no workspace ${id}`);
    return found;
  }

  async function find<Name extends CollectionName>(name: Name, documentId: string) {
    const seen = await collection(name).doc(documentId).get();
    return (seen.data() ?? null) as Collections[Name] | null;
  }

  async function get<Name extends CollectionName>(name: Name, documentId: string) {
    const data = await find(name, documentId);
    if (!data) throw new Error(`There is no ${name}/${documentId}`);
    return data;
  }

  return {
    id,
    tenant,
    find,
    get,

    /** The documents whose fields equal `filters`, in the order in which they were created. */
    async list<Name extends CollectionName>(name: Name, filters: Record<string, unknown> = {}) {
      let query: Query = collection(name);
      for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
      return (await query.get()).docs
        .sort((a, b) => a.createTime.valueOf().localeCompare(b.createTime.valueOf()))
        .map((found) => found.data() as Collections[Name]);
    },

    /** Writes a document that the app would write itself, such as a draft. No rules apply. */
    async put<Name extends CollectionName>(name: Name, data: Collections[Name] & { id: string }) {
      await collection(name).doc(data.id).set(data);
    },

    /** Puts someone on the team without an invitation. */
    async addMember(user: SignedInUser, role: Role = 'member') {
      await Promise.all([
        collection('members')
          .doc(user.uid)
          .set(newMember({ ...server, user }, role)),
        accountDoc(server, user.uid).set({ workspaceId: id }),
      ]);
      return personOn(server, user, id);
    },

    /** Has the gateway pass on a text, and resolves once the server has taken it. */
    async receiveText(from: string, text: string, details: Partial<IncomingText> = {}) {
      const to = (await tenant()).workspace.centralNumber;
      if (!to) throw new Error('This business has no number');
      await standIns.telephony.receiveText({ from, to, text, ...details });
    },

    /** Puts an email in the mailbox, and has the server read it. */
    async receiveEmail(email: IncomingEmail) {
      await standIns.email.receive({ to: inboxAddressOf(await tenant()) ?? '', ...email });
      await host.checkMailbox();
    },
  };
}

export interface BusinessOptions extends Partial<InputOf<'updateBusiness'>> {
  owner: SignedInUser;
  member: SignedInUser;
  /** A particular business number, or false for none. */
  number?: string | false;
}

const USUAL_DETAILS = {
  name: 'Acme Gardens',
  country: 'US',
  timezone: 'America/New_York',
  currency: 'USD',
  postalAddress: '12 Orchard Street, New York, NY 10002',
};

/** A workspace that is ready to send, set up through the same callables as in the app. */
export async function createBusiness(host: Host, options: BusinessOptions) {
  const { owner: founder, member: colleague, number: wantedNumber, ...given } = options;
  const details = { ...USUAL_DETAILS, ...given };
  const newcomer = personOn(host.server, founder, null);
  const { workspaceId } = await newcomer.call('createWorkspace', details);
  const owner = newcomer.at(workspaceId);
  const business = businessOn(host, workspaceId);

  const number = wantedNumber ?? host.standIns.telephony.unusedNumber(details.country);
  await owner.call('updateBusiness', details);
  if (number) await owner.call('chooseBusinessNumber', { number });
  const [member, tenant] = await Promise.all([business.addMember(colleague), business.tenant()]);

  return {
    ...business,
    owner,
    member,
    slug: tenant.workspace.slug,
    /** Empty when it was created without one. */
    number: number || '',
    inboxAddress: inboxAddressOf(tenant) ?? '',

    /** Makes up a phone and an email unless they are given. Give null for none. */
    async addContact(fields: Partial<InputOf<'saveContact'>> = {}) {
      const contactId = fields.contactId ?? randomUUID();
      await owner.call('saveContact', {
        contactId,
        name: 'Maya Chen',
        phone: host.standIns.telephony.unusedNumber(details.country),
        email: `contact-${randomUUID().slice(0, 8)}@example.com`,
        ...fields,
      });
      return business.get('contacts', contactId);
    },
  };
}

export type Business = Awaited<ReturnType<typeof createBusiness>>;
