import { startWithContact, type } from '../support/messages';

async function startWithSentEmail(body = 'Shall we go ahead?', subject = 'Your quote') {
  const { world, business, contact } = await startWithContact();
  const messageId = await type(business, contact, 'email', body, { subject });
  await world.deliver();
  const email = world.lastSentTo(contact.email);
  const unsubscribeUrl = email.headers['list-unsubscribe'].slice(1, -1);
  const received = () => business.list('messages', { direction: 'in' });
  return { world, business, contact, messageId, email, unsubscribeUrl, received };
}

describe('an email that we send', () => {
  test("comes in the business's name, with its address and a way out in both its forms", async () => {
    const { business, email, unsubscribeUrl } = await startWithSentEmail();

    expect(email.headers).toMatchObject({
      from: expect.stringContaining('Acme Gardens'),
      'reply-to': business.inboxAddress,
      'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
    });
    for (const form of [email.text, email.html]) {
      expect(form).toContain('12 Orchard Street');
      expect(form).toContain(unsubscribeUrl);
    }
  });

  test('keeps text as text in its HTML and its headers', async () => {
    const { email } = await startWithSentEmail('<b>Hi</b>', 'Hi\r\nBcc: spy@example.com');

    expect(email.html).not.toContain('<b>');
    expect(email.headers.bcc).toBeUndefined();
  });
});

describe('unsubscribing', () => {
  test('a scanner that opens the link unsubscribes nobody', async () => {
    const { world, business, contact, unsubscribeUrl } = await startWithSentEmail();

    expect((await world.fetch(unsubscribeUrl)).status).toBe(200);

    expect(await business.get('contacts', contact.id)).toMatchObject({ emailOptOut: false });
  });

  test('a one-click post unsubscribes without a redirect', async () => {
    const { world, business, contact, unsubscribeUrl } = await startWithSentEmail();

    const response = await world.postForm(unsubscribeUrl, { 'List-Unsubscribe': 'One-Click' });

    expect(response.status).toBe(200);
    await expect(type(business, contact, 'email')).rejects.toThrow('Unsubscribed from email');
  });

  test('the page offers a way back', async () => {
    const { world, business, contact, unsubscribeUrl } = await startWithSentEmail();
    expect(await (await world.postForm(unsubscribeUrl, {})).text()).toContain('Subscribe again');

    await world.postForm(unsubscribeUrl, { choice: 'subscribe' });

    expect(await business.get('contacts', contact.id)).toMatchObject({ emailOptOut: false });
  });

  test('a link with a changed signature does nothing', async () => {
    const { world, business, contact, unsubscribeUrl } = await startWithSentEmail();

    expect((await world.postForm(`${unsubscribeUrl}0`, {})).status).toBe(404);

    expect(await business.get('contacts', contact.id)).toMatchObject({ emailOptOut: false });
  });
});

describe('an email that arrives', () => {
  test('shows only its own words, and keeps the quoted history', async () => {
    const { business, contact, received } = await startWithSentEmail();
    const text =
      'Yes\n\nOn Tue, Jan 15, 2030 at 10:00 AM Acme <hi@example.com> wrote:\n> Shall we go ahead?';

    await business.receiveEmail({ from: contact.email, text });

    expect(await received()).toMatchObject([
      { contactId: contact.id, body: 'Yes', fullText: text },
    ]);
  });

  test('is read from its HTML when it has no text, and names its attachments', async () => {
    const { business, contact, received } = await startWithSentEmail();
    const attachments = [{ filename: 'garden plan.pdf', content: 'plan' }];

    await business.receiveEmail({
      from: contact.email,
      html: '<p>Here it <b>is</b></p>',
      attachments,
    });

    expect(await received()).toMatchObject([
      { body: 'Here it is', attachmentNames: ['garden plan.pdf'] },
    ]);
  });

  test('makes a contact of a stranger', async () => {
    const { business } = await startWithContact();

    await business.receiveEmail({ from: 'Ann Lee <Ann@Example.com>', text: 'Hello' });

    expect(await business.list('contacts', { email: 'ann@example.com' })).toMatchObject([
      { name: 'Ann Lee', source: 'Email' },
    ]);
  });

  test('goes only to the workspace that it is addressed to, whoever knows its sender', async () => {
    const { world, contact, received } = await startWithSentEmail();
    const other = await world.createBusiness();

    await other.receiveEmail({ from: contact.email, text: 'Hello' });

    expect(await other.list('messages')).toHaveLength(1);
    expect(await received()).toEqual([]);
  });

  test("finds its workspace when the business's own mailbox forwarded it", async () => {
    const { business, contact, received } = await startWithSentEmail();
    const headers = { 'Delivered-To': business.inboxAddress };

    await business.receiveEmail({
      from: contact.email,
      to: 'hello@acme.example',
      headers,
      text: 'Hi',
    });

    expect(await received()).toHaveLength(1);
  });

  test('joins the conversation that it answers, even from another address', async () => {
    const { world, contact, email, received } = await startWithSentEmail();

    await world.standIns.email.reply(email, 'Yes', { from: 'maya.at.work@example.com' });
    await world.checkMailbox();

    expect(await received()).toMatchObject([{ contactId: contact.id }]);
  });

  test('is filed once, however often it comes or the mailbox is read', async () => {
    const { world, business, contact, received } = await startWithSentEmail();
    const email = { from: contact.email, messageId: '<one@example.com>', text: 'Hi' };

    await business.receiveEmail(email);
    await business.receiveEmail(email);
    await world.checkMailbox();

    expect(await received()).toHaveLength(1);
  });

  test('is what our next typed email is threaded under', async () => {
    const { world, business, contact } = await startWithContact();
    await business.receiveEmail({
      from: contact.email,
      messageId: '<one@example.com>',
      subject: 'Hedges',
      text: 'Hi',
    });

    await type(business, contact, 'email');
    await world.deliver();

    expect(world.lastSentTo(contact.email)).toMatchObject({
      subject: 'Re: Hedges',
      headers: { 'in-reply-to': '<one@example.com>' },
    });
  });
});

describe('a bounce', () => {
  test('fails the message and marks the address when there is no such mailbox', async () => {
    const { world, business, contact, messageId, email } = await startWithSentEmail();

    world.standIns.email.bounce(email, '5.1.1');
    await world.checkMailbox();

    expect(await business.get('messages', messageId)).toMatchObject({ status: 'failed' });
    await expect(type(business, contact, 'email')).rejects.toThrow('bounced');
  });

  test('leaves the address usable when the mailbox is only full', async () => {
    const { world, business, contact, messageId, email } = await startWithSentEmail();

    world.standIns.email.bounce(email, '5.2.2');
    await world.checkMailbox();

    expect(await business.get('messages', messageId)).toMatchObject({ status: 'failed' });
    expect(await business.get('contacts', contact.id)).toMatchObject({ emailBounced: false });
  });
});
