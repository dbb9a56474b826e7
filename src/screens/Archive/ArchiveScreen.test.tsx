import { screen } from '@testing-library/react-native';

import { buildUsedBenefit } from '../../../test/app/coupons';
import {
  getButton,
  getField,
  getHeading,
  getImageUri,
  getRow,
  getRowTitles,
  queryButton,
} from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { returnToForeground } from '../../../test/app/systemEvents';
import {
  deleteOpenBenefit,
  openArchive,
  openBenefit,
  pressButton,
  searchBenefits,
  selectTab,
} from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';
import { getNotificationTimes } from '../../../test/stateQueries';

const IMAGE = { sourceType: 'image', imagePath: 'coupon.png' };

async function renderArchive(tabName: 'Used' | 'Expired', benefits = []) {
  const adapters = await renderApp(benefits);
  await openArchive(tabName);
  return adapters;
}

describe('the list', () => {
  const benefits = [
    buildBenefit({ title: 'Pizza' }),
    buildUsedBenefit({ title: 'Tea', usedAt: new Date(2026, 11, 30, 12) }),
    buildUsedBenefit({
      title: 'Latte',
      place: '스타벅스',
      usedAt: new Date(2027, 0, 5, 23, 30),
    }),
    buildBenefit({ title: 'Cake', expiresOn: '2027-01-02' }),
  ];

  it.each(['Used', 'Expired'])(
    'says "Nothing archived" on an empty %s tab',
    async tabName => {
      await renderArchive(tabName, [buildBenefit()]);

      expect(getHeading('Nothing archived')).toBeOnTheScreen();
    },
  );

  it('shows used benefits with the date of use, most recent first', async () => {
    await renderArchive('Used', benefits);

    expect(getRowTitles()).toEqual(['Latte', 'Tea']);
    expect(screen.getByText('Used 5 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Used 30 Dec 2026')).toBeOnTheScreen();
  });

  it('shows expired benefits with the expiry date, not the date of the sweep', async () => {
    await renderArchive('Expired', benefits);

    expect(getRowTitles()).toEqual(['Cake']);
    expect(screen.getByText('Expired 2 Jan')).toBeOnTheScreen();
  });

  it('is searchable by initial consonants', async () => {
    await renderArchive('Used', benefits);

    await searchBenefits('ㅅㅌㅂㅅ');

    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('counts the search matches of the other tab', async () => {
    await renderArchive('Used', benefits);

    await searchBenefits('cake');

    expect(getHeading('No matches')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Expired · 1' })).toBeOnTheScreen();
  });

  it('shows "Image removed" from exactly 7 days after use', async () => {
    const adapters = await renderArchive('Used', [
      buildUsedBenefit({ ...IMAGE, usedAt: new Date(2027, 0, 1, 12, 1) }),
    ]);
    expect(screen.queryByText('Image removed')).not.toBeOnTheScreen();

    await returnToForeground(adapters, { minutes: 1 });

    expect(screen.getByText('Image removed')).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  it('restore a used benefit with its image and reminders', async () => {
    const adapters = await renderArchive('Used', [
      buildUsedBenefit({ ...IMAGE, title: 'Latte' }),
    ]);
    await pressButton('Actions for Latte');

    await pressButton(/^Restore, /);

    expect(getHeading('Nothing archived')).toBeOnTheScreen();
    expect(getNotificationTimes(adapters)).toHaveLength(3);
    await selectTab('Home');
    expect(getImageUri(getRow('Latte'))).toBe(
      'file:///container/images/coupon.png',
    );
  });

  it.each([
    [
      'an expired benefit',
      'Expired',
      buildBenefit({ expiresOn: '2027-01-07' }),
    ],
    [
      'a used benefit whose date has passed',
      'Used',
      buildUsedBenefit({ expiresOn: '2027-01-07' }),
    ],
    [
      'a used benefit whose image was removed',
      'Used',
      buildUsedBenefit({ ...IMAGE, usedAt: new Date(2026, 11, 30, 12) }),
    ],
  ])(
    'offer Add again instead of Restore for %s',
    async (_description, tabName, benefit) => {
      await renderArchive(tabName, [benefit]);

      await pressButton(/^Actions for /);

      expect(queryButton(/^Restore, /)).not.toBeOnTheScreen();
      expect(getButton(/^Add again, /)).toBeOnTheScreen();
    },
  );

  it('open Confirm prefilled on Add again', async () => {
    await renderArchive('Expired', [
      buildBenefit({ title: 'Latte', expiresOn: '2027-01-07' }),
    ]);
    await pressButton('Actions for Latte');

    await pressButton(/^Add again, /);

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('delete a benefit and its image after confirmation', async () => {
    const { imageStorage } = await renderArchive('Used', [
      buildUsedBenefit(IMAGE),
    ]);
    await pressButton(/^Actions for /);

    await deleteOpenBenefit();

    expect(getHeading('Nothing archived')).toBeOnTheScreen();
    expect(imageStorage.files.size).toBe(0);
  });
});

describe('the Detail of an archived row', () => {
  async function renderArchivedDetail() {
    const adapters = await renderArchive('Used', [
      buildUsedBenefit({
        ...IMAGE,
        title: 'Latte',
        usedAt: new Date(2027, 0, 5, 12),
      }),
    ]);
    await openBenefit('Latte');
    return adapters;
  }

  it('shows the date of use', async () => {
    await renderArchivedDetail();

    expect(screen.getByText('Used on Tue, 5 Jan 2027')).toBeOnTheScreen();
  });

  it.each(['Edit', 'Mark as used', /^Track a balance, /])(
    'offers %s only after Restore',
    async buttonName => {
      await renderArchivedDetail();
      expect(queryButton(buttonName)).not.toBeOnTheScreen();

      await pressButton('Restore');

      expect(getButton(buttonName)).toBeOnTheScreen();
    },
  );

  it('says when the image will be deleted', async () => {
    await renderArchivedDetail();

    expect(
      screen.getByText('The image will be deleted on 12 Jan.'),
    ).toBeOnTheScreen();
  });

  it('says when the image was removed', async () => {
    const adapters = await renderArchivedDetail();

    await returnToForeground(adapters, { days: 5 });

    expect(screen.getByText('Image removed on 13 Jan.')).toBeOnTheScreen();
    expect(queryButton('Show the image full screen')).not.toBeOnTheScreen();
  });

  it('returns to Archive after Delete', async () => {
    await renderArchivedDetail();

    await deleteOpenBenefit();

    expect(getHeading('Nothing archived')).toBeOnTheScreen();
  });
});
