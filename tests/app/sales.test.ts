import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { addDays, dayOf, instantAt, SECOND } from '@/domain/core/time';

import {
  choose,
  expectNoText,
  expectText,
  openApp,
  openSection,
  pickDate,
  setAirplaneMode,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';
import { sentTo } from './support/simulator';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const ZONE = 'America/New_York';
const daysAheadAt = (days, clock) => instantAt(addDays(dayOf(Date.now(), ZONE), days), ZONE, clock);
const tomorrowAt = (clock) => daysAheadAt(1, clock);

/** Presses the one button of a page that the gateway hosts. */
const completeAtGateway = (url) => fetch(url, { method: 'POST' });

async function openCalendarWithCall(startAt) {
  const business = await createBusiness({ hasNumber: false });
  const contact = await business.addContact();
  const booking = { contactId: contact.id, memberId: business.owner.uid, startAt, durationMin: 30 };
  await business.owner.call('bookSalesCall', { salesCallId: randomUUID(), ...booking });
  await openApp(business.owner);
  await openSection('Calendar');
  return business;
}

async function lastTextSentTo(address) {
  await waitFor(async () => expect(await sentTo(address)).toHaveLength(1));
  return (await sentTo(address))[0].text;
}

test('acceptance check 7, overlapping calls: 10:15 is refused for a member with a call from 10:00 to 10:30', async () => {
  const business = await openCalendarWithCall(tomorrowAt('10:00'));

  await tap('Book call');
  await choose('Contact', /^Maya Chen/);
  await pickDate('Start date', tomorrowAt('10:15'));
  await pickDate('Start time', tomorrowAt('10:15'));
  await tap('Book call');

  await expectText('Olivia Owner already has a call with Maya Chen from 10:00 AM to 10:30 AM');
  expect(await business.list('salesCalls')).toHaveLength(1);
});

test('a call that has started opens its outcome form, and the calendar then shows the outcome', async () => {
  await openCalendarWithCall(Date.now() - SECOND);

  await tap(/^Maya Chen/);
  await tap('No-show');
  await typeInto('Notes', 'Left a voicemail');
  await tap('Save outcome');

  await expectNoText('Save outcome');
  await expectText('No-show');
  await expectText('Left a voicemail');
});

test('the calendar marks a coming call whose member has left the team', async () => {
  const business = await openCalendarWithCall(Date.now());
  const [call] = await business.list('salesCalls');
  const { uid: memberId } = await business.addMember();
  await business.put('salesCalls', call.id, { memberId, startAt: daysAheadAt(7, '10:00') });
  await tap('Next week');
  await expectText('Scheduled');

  await business.owner.call('removeMember', { memberId });

  await expectText('Member left');
});

test('acceptance check 9, payment: a link paid at its checkout turns Paid and is on the timeline', async () => {
  const business = await createBusiness();
  const contact = await business.addContact();
  await completeAtGateway((await business.owner.call('connectPaymentAccount')).setupUrl);
  await openApp(await business.addMember());
  await openSection('Payments');
  await tap('New payment link');
  await typeInto('Amount', '$1,200.5');
  await typeInto('Description', 'Patio deposit');
  await choose('Contact', /^Maya Chen/);
  await tap('Create link');
  await tap('Send by text');
  await tap('Send link');
  const [checkoutUrl] = /http\S+/.exec(await lastTextSentTo(contact.phone));
  await expectText('Copy link');

  await completeAtGateway(checkoutUrl);

  await expectText('Paid');
  await expectNoText('Copy link');
  await tap(/^Maya Chen/);
  await expectText('Paid $1,200.50');
});

test('the Owner connects the payments account from Settings', async () => {
  await openApp((await createBusiness({ hasNumber: false })).owner);
  await openSection('Settings');
  await tap(/^Payments account/);

  await tap('Connect account');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  await completeAtGateway(openBrowserAsync.mock.lastCall[0]);

  await expectText('Test Bank, account ending in 6789');
});

test('a contact chosen for a payment link can be taken off again', async () => {
  const business = await createBusiness({ hasNumber: false });
  await business.addContact();
  await openApp(business.owner);
  await openSection('Payments');
  await tap('New payment link');
  await choose('Contact', /^Maya Chen/);
  await expectText('Maya Chen');

  await choose('Contact', 'No contact');

  await expectNoText('Maya Chen');
});

test('no payment link can be started offline', async () => {
  await openApp((await createBusiness({ hasNumber: false })).owner);
  await openSection('Payments');
  await expectText('No payment links yet');

  await setAirplaneMode(true);

  for (const button of screen.getAllByRole('button', { name: 'New payment link' })) {
    expect(button).toBeDisabled();
  }
});

test('a first review request asks for the review link, then goes by the channel that the contact has', async () => {
  const business = await createBusiness({ hasNumber: false });
  const contact = await business.addContact({ phone: null });
  await openApp(business.owner);
  await openSection('Reviews');
  await tap('Send request');
  await tap('Add link');
  await typeInto('Address of your review page', 'example.com/fern');
  await tap('Save link');

  await choose('Contact', /^Maya Chen/);
  await expectText(`To ${contact.email}`);
  await tap('Send request');

  expect(await lastTextSentTo(contact.email)).toMatch(/^Hi Maya, thank you for choosing Fern/);
  await expectText('Sent');
});
