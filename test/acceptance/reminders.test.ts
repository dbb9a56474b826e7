import { screen } from '@testing-library/react-native';

import { openAccountDeletion } from '../app/accountActions';
import { addCouponImages } from '../app/coupons';
import { getCheckedLabels, getField, getHeading } from '../app/queries';
import { launchApp, renderApp, terminateApp } from '../app/renderApp';
import { tapNotification } from '../app/systemEvents';
import {
  deleteOpenBenefit,
  enterDraft,
  openBenefit,
  pickImages,
  pressButton,
  selectTab,
  toggleCheckbox,
} from '../app/userActions';
import { buildBenefit } from '../builders';
import { setUpSignedInPhone } from '../serviceSetup';
import { getNotificationBodies, getNotificationTimes } from '../stateQueries';

describe('choosing reminders on Confirm', () => {
  it.each([
    ['2027-01-18', 'First reminder: Mon, 11 Jan at 09:00'],
    ['2027-01-09', 'First reminder: Sat, 9 Jan at 09:00'],
    ['2027-01-08', 'No reminder is left: those times have passed.'],
  ])('for %s says "%s"', async (expiresOn, expectedText) => {
    await enterDraft(await renderApp(), { expiresOn });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when no offset is selected', async () => {
    await enterDraft(await renderApp());

    await toggleCheckbox('1 week');
    await toggleCheckbox('1 day');
    await toggleCheckbox('That day');

    expect(
      screen.getByText("You won't get a reminder for this one."),
    ).toBeOnTheScreen();
  });

  it('applies changed offsets to this benefit only', async () => {
    const adapters = await renderApp();
    await enterDraft(adapters, { expiresOn: '2027-01-18' });
    await toggleCheckbox('1 week');
    await toggleCheckbox('3 days');

    await pressButton('Save');

    expect(getNotificationTimes(adapters)).toEqual([
      '2027-01-15 09:00',
      '2027-01-17 09:00',
      '2027-01-18 09:00',
    ]);
    await selectTab('Settings');
    expect(getCheckedLabels()).toEqual(['1 week', '1 day', 'That day']);
  });
});

it.each([
  ['Maple Coffee', 7, 'Latte at Maple Coffee expires in 7 days'],
  ['Maple Coffee', 1, 'Latte at Maple Coffee expires in 1 day'],
  ['Maple Coffee', 0, 'Latte at Maple Coffee expires today'],
  ["Ben & Jo's", 0, "Latte at Ben & Jo's expires today"],
  [null, 3, 'Latte expires in 3 days'],
])(
  'formats the notification body for the place %j and offset %i',
  async (place, offsetDays, expectedBody) => {
    const adapters = await renderApp([
      buildBenefit({ title: 'Latte', place, offsets: [offsetDays] }),
    ]);

    expect(getNotificationBodies(adapters)).toEqual([expectedBody]);
  },
);

describe('a notification tap', () => {
  const benefits = [buildBenefit({ id: 'tea', title: 'Tea' })];

  it('opens Detail while the app is running', async () => {
    const adapters = await renderApp(benefits);

    await tapNotification(adapters, 'tea');

    expect(getHeading('Tea')).toBeOnTheScreen();
  });

  it('opens Detail from a cold start', async () => {
    const { adapters } = await setUpSignedInPhone(benefits);
    await tapNotification(adapters, 'tea');

    await launchApp(adapters);

    expect(getHeading('Tea')).toBeOnTheScreen();
  });

  it('does not open the same Detail twice', async () => {
    const adapters = await renderApp(benefits);
    await openBenefit('Tea');

    await tapNotification(adapters, 'tea');
    await pressButton('Back');

    expect(getHeading('My benefits')).toBeOnTheScreen();
  });

  it("opens above another benefit's Detail", async () => {
    const adapters = await renderApp([
      ...benefits,
      buildBenefit({ title: 'Cake' }),
    ]);
    await openBenefit('Cake');

    await tapNotification(adapters, 'tea');

    expect(getHeading('Tea')).toBeOnTheScreen();
  });

  it('opens above a resumed import queue', async () => {
    const adapters = await renderApp(benefits);
    await pickImages(adapters, addCouponImages(adapters, ['Cake', 'Latte']));
    await terminateApp(adapters);
    await tapNotification(adapters, 'tea');

    await launchApp(adapters);

    expect(getHeading('Tea')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getHeading('1 of 2')).toBeOnTheScreen();
  });

  it('opens above a dialog', async () => {
    const adapters = await renderApp(benefits);
    await openAccountDeletion();

    await tapNotification(adapters, 'tea');

    expect(getHeading('Tea')).toBeOnTheScreen();
  });

  it('returns to an open draft after Mark as used', async () => {
    const adapters = await renderApp(benefits);
    await enterDraft(adapters, { title: 'Latte' });
    await tapNotification(adapters, 'tea');

    await pressButton('Mark as used');

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('closes the edit form below it when the benefit is then deleted', async () => {
    const adapters = await renderApp(benefits);
    await openBenefit('Tea');
    await pressButton('Edit');
    await tapNotification(adapters, 'tea');

    await deleteOpenBenefit();

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
  });

  it('opens Home with a message when the benefit was deleted', async () => {
    const adapters = await renderApp(benefits);
    await openBenefit('Tea');
    await deleteOpenBenefit();
    await selectTab('Settings');

    await tapNotification(adapters, 'tea');

    expect(getHeading('My benefits')).toBeOnTheScreen();
    expect(
      screen.getByText('That benefit is no longer saved.'),
    ).toBeOnTheScreen();
  });

  it('opens Home with a message from a cold start when the benefit was deleted', async () => {
    const { adapters } = await setUpSignedInPhone();
    await tapNotification(adapters, 'tea');

    await launchApp(adapters);

    expect(
      screen.getByText('That benefit is no longer saved.'),
    ).toBeOnTheScreen();
  });

  it('keeps an open draft when the benefit was deleted', async () => {
    const adapters = await renderApp();
    await enterDraft(adapters, { title: 'Latte' });

    await tapNotification(adapters, 'tea');

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });
});
