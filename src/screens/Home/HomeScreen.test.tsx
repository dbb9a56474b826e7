import { screen, within } from '@testing-library/react-native';

import { buildImageBenefit, buildUsedBenefit } from '../../../test/app/coupons';
import {
  getButton,
  getHeading,
  getImageUri,
  getRowTitles,
} from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { advanceTime } from '../../../test/app/systemEvents';
import {
  pressButton,
  searchBenefits,
  toggleCheckbox,
} from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';

describe('the list', () => {
  it('shows the active benefits, soonest expiry first', async () => {
    await renderApp([
      buildBenefit({ title: 'Pizza', expiresOn: '2028-01-02' }),
      buildBenefit({ title: 'Cake', expiresOn: '2027-01-09' }),
      buildUsedBenefit({ title: 'Tea' }),
      buildBenefit({ title: 'Latte', expiresOn: '2027-02-01' }),
    ]);

    expect(getRowTitles()).toEqual(['Cake', 'Latte', 'Pizza']);
  });

  it('shows the thumbnail, title, place and expiry date in a row', async () => {
    await renderApp([
      buildImageBenefit({
        title: 'Latte',
        place: 'Maple Coffee',
        expiresOn: '2027-01-18',
      }),
    ]);

    const row = getButton(
      'Maple Coffee Latte Until Mon, 18 Jan expires in 10 days',
    );
    expect(getImageUri(row)).toBe('file:///container/images/coupon.png');
    expect(within(row).getByText('Latte')).toBeOnTheScreen();
    expect(within(row).getByText('Maple Coffee')).toBeOnTheScreen();
    expect(within(row).getByText('Until Mon, 18 Jan')).toBeOnTheScreen();
  });

  it('includes the year of a date in another year', async () => {
    await renderApp([buildBenefit({ expiresOn: '2028-01-02' })]);

    expect(screen.getByText('Until Sun, 2 Jan 2028')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-08', 'Today', 'expires today', '#D92D20'],
    ['2027-01-09', 'D-1', 'expires in 1 day', '#D92D20'],
    ['2027-01-11', 'D-3', 'expires in 3 days', '#D92D20'],
    ['2027-01-12', 'D-4', 'expires in 4 days', '#FFE9D4'],
    ['2027-01-15', 'D-7', 'expires in 7 days', '#FFE9D4'],
    ['2027-01-16', 'D-8', 'expires in 8 days', '#FFFFFF'],
  ])(
    'gives %s the badge %s, read as "%s", on %s',
    async (expiresOn, text, name, backgroundColor) => {
      await renderApp([buildBenefit({ expiresOn })]);

      const badge = screen.getByRole('img', { name });
      expect(badge).toHaveTextContent(text);
      expect(badge).toHaveStyle({ backgroundColor });
    },
  );

  it('mounts only the first rows of 150 benefits', async () => {
    await renderApp(Array.from({ length: 150 }, () => buildBenefit()));

    expect(screen.getByText('150 active')).toBeOnTheScreen();
    expect(getRowTitles().length).toBeLessThan(20);
  });
});

describe('the filter', () => {
  const benefits = [
    buildBenefit({ title: 'Day 7', expiresOn: '2027-01-15' }),
    buildBenefit({ title: 'Day 8', expiresOn: '2027-01-16' }),
  ];

  it('keeps the benefits that expire within 7 days', async () => {
    await renderApp(benefits);

    await toggleCheckbox('Expiring within 7 days · 1');

    expect(getRowTitles()).toEqual(['Day 7']);
  });

  it('shows every benefit after a second tap', async () => {
    await renderApp(benefits);
    await toggleCheckbox('Expiring within 7 days · 1');

    await toggleCheckbox('Expiring within 7 days · 1');

    expect(getRowTitles()).toEqual(['Day 7', 'Day 8']);
  });

  it('has an empty state that leads back to the full list', async () => {
    await renderApp([benefits[1]]);
    await toggleCheckbox('Expiring within 7 days · 0');
    expect(getHeading('Nothing expires within 7 days')).toBeOnTheScreen();

    await pressButton('Show all');

    expect(getRowTitles()).toEqual(['Day 8']);
  });
});

describe('search', () => {
  const benefits = [
    buildBenefit({
      title: '카페 라떼',
      place: '스타벅스',
      expiresOn: '2027-02-01',
    }),
    buildBenefit({
      title: 'Iced Tea',
      note: 'From Mina',
      expiresOn: '2027-02-02',
    }),
    buildBenefit({
      title: 'Pizza',
      code: '482190357716',
      expiresOn: '2027-02-03',
    }),
    buildUsedBenefit({ title: 'Iced Tea Latte' }),
  ];

  it.each([
    ['ICEDTEA', 'Iced Tea'],
    ['카페라떼', '카페 라떼'],
    ['스타벅스', '카페 라떼'],
    ['ㅅㅌㅂㅅ', '카페 라떼'],
    ['mina', 'Iced Tea'],
    ['9035 7716', 'Pizza'],
  ])('for %j finds only %j', async (query, expectedTitle) => {
    await renderApp(benefits);

    await searchBenefits(query);

    expect(getRowTitles()).toEqual([expectedTitle]);
  });

  it('says when nothing matches', async () => {
    await renderApp(benefits);

    await searchBenefits('cinema');

    expect(getHeading('No matches')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Cancel'])(
    'shows every benefit after %s',
    async buttonName => {
      await renderApp(benefits);
      await searchBenefits('pizza');

      await pressButton(buttonName);

      expect(getRowTitles()).toEqual(['카페 라떼', 'Iced Tea', 'Pizza']);
    },
  );
});

describe('at midnight while the app is open', () => {
  it('archives the benefit whose last day has ended', async () => {
    const adapters = await renderApp([
      buildBenefit({ title: 'Latte', expiresOn: '2027-01-08' }),
    ]);
    await advanceTime(adapters, { hours: 11, minutes: 59 });
    expect(getRowTitles()).toEqual(['Latte']);

    await advanceTime(adapters, { minutes: 1 });

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
  });

  it('updates the badges every night', async () => {
    const adapters = await renderApp([
      buildBenefit({ expiresOn: '2027-01-18' }),
    ]);

    await advanceTime(adapters, { hours: 12 });
    await advanceTime(adapters, { hours: 24 });

    expect(screen.getByText('D-8')).toBeOnTheScreen();
  });
});
