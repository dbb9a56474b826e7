import {
  addCouponImages,
  buildCouponText,
  buildImageBenefit,
} from '../app/coupons';
import { getField, getHeading, getRowTitles } from '../app/queries';
import { launchApp } from '../app/renderApp';
import { shareText } from '../app/systemEvents';
import { openBenefit, pickImages, pressButton } from '../app/userActions';
import { SQL_WRITE } from '../fakes/fakeDatabase';
import { setUpSignedInPhone } from '../serviceSetup';
import { getNotificationTimes } from '../stateQueries';

function setUpPhone() {
  return setUpSignedInPhone([buildImageBenefit({ title: 'Latte' })]);
}

describe('a signed-in launch', () => {
  it('works offline without a request', async () => {
    const { adapters } = await setUpPhone();
    Object.assign(adapters.authServer, { failure: 'offline', requests: [] });

    await launchApp(adapters);
    await pickImages(adapters, addCouponImages(adapters, ['Cake']));
    await pressButton('Save');
    await openBenefit('Latte');
    await pressButton('Mark as used');

    expect(getRowTitles()).toEqual(['Cake']);
    expect(adapters.authServer.requests).toEqual([]);
  });

  it('stays signed in when the keychain cannot be read', async () => {
    const { adapters } = await setUpPhone();
    adapters.tokenStorage.readError = new Error('The keychain is locked');

    await launchApp(adapters);

    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('shows the benefits when the database rejects every write', async () => {
    const { adapters } = await setUpPhone();
    adapters.database.failStatements(SQL_WRITE);

    await launchApp(adapters);

    expect(getRowTitles()).toEqual(['Latte']);
  });
});

describe('when the database fails to open', () => {
  async function renderLaunchFailure() {
    const { adapters } = await setUpPhone();
    jest.spyOn(adapters.splash, 'hideSplash');
    jest
      .spyOn(adapters, 'openDatabase')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await launchApp(adapters);
    return adapters;
  }

  it('replaces the splash screen with an explanation', async () => {
    const { splash } = await renderLaunchFailure();

    expect(getHeading("Couldn't open your benefits")).toBeOnTheScreen();
    expect(splash.hideSplash).toHaveBeenCalled();
  });

  it('recovers on Retry with nothing erased', async () => {
    const adapters = await renderLaunchFailure();

    await pressButton('Retry');

    expect(getRowTitles()).toEqual(['Latte']);
    expect(adapters.imageStorage.files.size).toBe(1);
    expect(getNotificationTimes(adapters)).toHaveLength(3);
  });
});

describe('after a render error', () => {
  async function renderFailingApp() {
    const { adapters } = await setUpPhone();
    const uriSpy = jest
      .spyOn(adapters.imageStorage, 'getImageUri')
      .mockImplementation(() => {
        throw new Error('getImageUri failed');
      });
    // React logs the error that the boundary catches.
    const consoleError = jest
      .mocked(console.error)
      .mockImplementationOnce(() => {});
    await launchApp(adapters);
    consoleError.mockClear();
    uriSpy.mockRestore();
    return adapters;
  }

  it('recovers on Retry with nothing erased', async () => {
    const { imageStorage } = await renderFailingApp();
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getRowTitles()).toEqual(['Latte']);
    expect(imageStorage.files.size).toBe(1);
  });

  it('opens a share that arrived before Retry', async () => {
    const adapters = await renderFailingApp();
    await shareText(adapters, buildCouponText('Cake'));

    await pressButton('Retry');

    expect(getField('Title')).toHaveDisplayValue('Cake');
  });
});
