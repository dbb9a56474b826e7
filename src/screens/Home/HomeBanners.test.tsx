import { screen } from '@testing-library/react-native';

import { getRowTitles } from '../../../test/app/queries';
import { renderApp, restartApp } from '../../../test/app/renderApp';
import { returnToForeground } from '../../../test/app/systemEvents';
import { enterDraft, pressButton } from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { getNotificationTimes } from '../../../test/stateQueries';

function renderWithPermission(permissionStatus, benefits = []) {
  const adapters = createFakeAdapters();
  adapters.notifier.permissionStatus = permissionStatus;
  adapters.notifier.promptResult = 'denied';
  return renderApp(benefits, adapters);
}

describe('notification permission', () => {
  it.each(['undetermined', 'denied'])(
    'is requested at the first save, not at launch, when it starts as %s',
    async permissionStatus => {
      const adapters = await renderWithPermission(permissionStatus);
      await enterDraft(adapters);
      expect(adapters.notifier.promptCount).toBe(0);

      await pressButton('Save');

      expect(adapters.notifier.promptCount).toBe(1);
    },
  );

  it('saves the benefit and says "Reminders are off" when it is refused', async () => {
    const adapters = await renderWithPermission('undetermined');
    await enterDraft(adapters, { title: 'Latte' });

    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Latte']);
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(getNotificationTimes(adapters)).toEqual([]);
  });

  it('links from the banner to the system settings', async () => {
    const { systemSettings } = await renderWithPermission('denied', [
      buildBenefit(),
    ]);
    const openSettings = jest.spyOn(systemSettings, 'openNotificationSettings');

    await pressButton('Turn on');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('resumes reminders when it is granted in the system settings', async () => {
    const adapters = await renderWithPermission('denied', [buildBenefit()]);

    adapters.notifier.permissionStatus = 'granted';
    await returnToForeground(adapters);

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
    expect(getNotificationTimes(adapters)).toHaveLength(3);
  });
});

describe('a scheduling failure', () => {
  async function saveWithFailingNotifier() {
    const adapters = await renderApp();
    adapters.notifier.error = new Error('Scheduling failed');
    await enterDraft(adapters, { title: 'Latte' });
    await pressButton('Save');
    return adapters;
  }

  it('keeps the benefit and says that reminders could not be set', async () => {
    await saveWithFailingNotifier();

    expect(getRowTitles()).toEqual(['Latte']);
    expect(screen.getByText("Reminders couldn't be set")).toBeOnTheScreen();
  });

  it('is repaired by Retry', async () => {
    const adapters = await saveWithFailingNotifier();
    adapters.notifier.error = null;

    await pressButton('Retry');

    expect(
      screen.queryByText("Reminders couldn't be set"),
    ).not.toBeOnTheScreen();
    expect(getNotificationTimes(adapters)).toHaveLength(3);
  });
});

describe('the expiry notice', () => {
  const benefits = [
    buildBenefit({ title: 'Cake', expiresOn: '2027-01-07' }),
    buildBenefit({ title: 'Tea', expiresOn: '2027-01-05' }),
    buildBenefit({ title: 'Latte', expiresOn: '2027-01-08' }),
  ];

  it('says how many benefits the sweep expired', async () => {
    await renderApp(benefits);

    expect(screen.getByText('2 benefits expired')).toBeOnTheScreen();
  });

  it('opens the Expired tab', async () => {
    await renderApp(benefits);

    await pressButton('View');

    expect(getRowTitles()).toEqual(['Cake', 'Tea']);
  });

  it('stays dismissed after the next sweep', async () => {
    const adapters = await renderApp(benefits);

    await pressButton('Close');
    await returnToForeground(adapters);

    expect(screen.queryByText('2 benefits expired')).not.toBeOnTheScreen();
  });

  it('is not repeated by the next launch', async () => {
    const adapters = await renderApp(benefits);

    await restartApp(adapters);

    expect(screen.queryByText('2 benefits expired')).not.toBeOnTheScreen();
  });
});
