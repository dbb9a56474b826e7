import { screen } from '@testing-library/react-native';

import {
  deleteAccount,
  signIn,
  signOut,
} from '../../../test/app/accountActions';
import { buildImageBenefit } from '../../../test/app/coupons';
import {
  getButton,
  getCheckedLabels,
  getHeading,
  getRowTitles,
} from '../../../test/app/queries';
import { renderApp, restartApp } from '../../../test/app/renderApp';
import {
  pressButton,
  selectAddOption,
  selectTab,
  toggleCheckbox,
} from '../../../test/app/userActions';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { getNotificationTimes } from '../../../test/stateQueries';

async function renderSettings() {
  const adapters = await renderApp([buildImageBenefit({ title: 'Latte' })]);
  await selectTab('Settings');
  return adapters;
}

async function changeReminderSettings({ dateTimePicker }) {
  await toggleCheckbox('2 weeks');
  await toggleCheckbox('1 day');
  dateTimePicker.queueResult(new Date(2027, 0, 8, 20, 30));
  await pressButton('Reminder time, 09:00');
}

describe('reminder settings', () => {
  it('persist across a restart', async () => {
    const adapters = await renderSettings();
    await changeReminderSettings(adapters);

    await restartApp(adapters);
    await selectTab('Settings');

    expect(getCheckedLabels()).toEqual(['2 weeks', '1 week', 'That day']);
    expect(getButton('Reminder time, 20:30')).toBeOnTheScreen();
  });

  it('give a new benefit its offsets', async () => {
    await changeReminderSettings(await renderSettings());

    await selectTab('Home');
    await selectAddOption('Enter manually');

    expect(getCheckedLabels()).toEqual(['2 weeks', '1 week', 'That day']);
  });

  it('leave the offsets of a saved benefit unchanged', async () => {
    const adapters = await renderSettings();

    await changeReminderSettings(adapters);

    expect(getNotificationTimes(adapters)).toEqual([
      '2027-01-11 20:30',
      '2027-01-17 20:30',
      '2027-01-18 20:30',
    ]);
  });

  it('report a failed write and keep the stored value', async () => {
    const { settingsStorage } = await renderSettings();
    jest
      .spyOn(settingsStorage, 'setItem')
      .mockRejectedValue(new Error('disk I/O error'));

    await toggleCheckbox('2 weeks');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getCheckedLabels()).toEqual(['1 week', '1 day', 'That day']);
  });

  it.each([
    ['granted', 'Notifications, Allowed'],
    ['denied', 'Notifications, Off'],
  ])(
    'show the %s permission with a link to the system settings',
    async (promptResult, buttonName) => {
      const adapters = createFakeAdapters();
      Object.assign(adapters.notifier, {
        permissionStatus: 'undetermined',
        promptResult,
      });
      const openSettings = jest.spyOn(
        adapters.systemSettings,
        'openNotificationSettings',
      );
      await renderApp([], adapters);
      await selectTab('Settings');
      await pressButton('Notifications, Not set up');

      await pressButton(buttonName);

      expect(openSettings).toHaveBeenCalledTimes(1);
    },
  );
});

it.each([
  ['privacy statement', 'No ads. No analytics.'],
  ['account', 'user@example.com'],
  ['version', /^Tillday \d+\.\d+\.\d+$/],
])('shows the %s', async (_description, text) => {
  await renderSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('Sign out', () => {
  it('asks first', async () => {
    await renderSettings();
    await pressButton('Sign out');
    expect(getHeading('Sign out?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByText('user@example.com')).toBeOnTheScreen();
  });

  it('cancels the notifications', async () => {
    const adapters = await renderSettings();

    await signOut();

    expect(getNotificationTimes(adapters)).toEqual([]);
  });

  it('persists across a restart', async () => {
    const adapters = await renderSettings();
    await signOut();

    await restartApp(adapters);

    expect(getButton('Continue with e-mail')).toBeOnTheScreen();
  });

  it('keeps the benefits, images and reminders for the next sign-in', async () => {
    const adapters = await renderSettings();
    await signOut();
    await restartApp(adapters);

    await signIn(adapters);

    expect(getRowTitles()).toEqual(['Latte']);
    expect(adapters.imageStorage.files.size).toBe(1);
    expect(getNotificationTimes(adapters)).toHaveLength(3);
  });
});

describe('a second account', () => {
  async function renderSecondAccount() {
    const adapters = await renderSettings();
    await changeReminderSettings(adapters);
    await signOut();
    await signIn(adapters, 'other@example.com');
    return adapters;
  }

  it("has none of the first account's benefits or reminders", async () => {
    const adapters = await renderSecondAccount();

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
    expect(getNotificationTimes(adapters)).toEqual([]);
  });

  it('starts with the default settings', async () => {
    await renderSecondAccount();

    await selectTab('Settings');

    expect(getCheckedLabels()).toEqual(['1 week', '1 day', 'That day']);
    expect(getButton('Reminder time, 09:00')).toBeOnTheScreen();
  });

  it("is deleted without touching the first account's data", async () => {
    const adapters = await renderSecondAccount();

    await deleteAccount();
    await signIn(adapters, 'user@example.com');

    expect(getRowTitles()).toEqual(['Latte']);
    expect(adapters.imageStorage.files.size).toBe(1);
    expect(getNotificationTimes(adapters)[0]).toBe('2027-01-11 20:30');
  });
});
