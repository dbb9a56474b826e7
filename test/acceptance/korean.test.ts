import { screen } from '@testing-library/react-native';

import { buildCouponText, buildGiftCard } from '../app/coupons';
import { getButton, getHeading } from '../app/queries';
import { launchApp, renderApp } from '../app/renderApp';
import { returnToForeground } from '../app/systemEvents';
import { fillField, pressButton, selectTab } from '../app/userActions';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { getNotificationBodies } from '../stateQueries';

const BENEFIT = buildGiftCard({
  title: '금액권',
  place: '스타벅스',
  expiresOn: '2027-01-18',
  offsets: [1],
});

function renderInLanguages(languageCodes: string[], benefits = []) {
  const adapters = createFakeAdapters();
  adapters.locale.languageCodes = languageCodes;
  return renderApp(benefits, adapters);
}

it.each([
  [['ko', 'en'], '내 쿠폰'],
  [['ja', 'ko'], '내 쿠폰'],
  [['fr'], 'My benefits'],
])(
  'follows the system languages %j',
  async (languageCodes, expectedHeading) => {
    await renderInLanguages(languageCodes);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  },
);

it('leads from sign-in to a saved coupon in Korean', async () => {
  const adapters = createFakeAdapters();
  adapters.locale.languageCodes = ['ko'];
  adapters.clipboard.text = buildCouponText('카페 라떼');
  await launchApp(adapters);

  await pressButton('이메일로 계속하기');
  await fillField('이메일 주소', 'user@example.com');
  await pressButton('인증번호 받기');
  await fillField('6자리 인증번호', '100001');
  await pressButton('쿠폰 추가');
  await pressButton(/^텍스트 붙여넣기, /);
  await pressButton('읽어오기');
  await pressButton('저장');

  expect(
    getButton(/Maple Coffee 카페 라떼 3월 5일\(금\)까지 56일 후 만료$/),
  ).toBeOnTheScreen();
});

it('formats a won amount in Korean', async () => {
  await renderInLanguages(['ko'], [BENEFIT]);

  expect(screen.getByText('30,000원 남음')).toBeOnTheScreen();
});

it('formats the reminder time in Korean', async () => {
  await renderInLanguages(['ko']);

  await selectTab('설정');

  expect(screen.getByText('오전 9:00')).toBeOnTheScreen();
});

describe('when the system language changes to Korean', () => {
  async function changeLanguage() {
    const adapters = await renderInLanguages(['en'], [BENEFIT]);
    adapters.locale.languageCodes = ['ko'];
    await returnToForeground(adapters);
    return adapters;
  }

  it('translates the open screen', async () => {
    await changeLanguage();

    expect(getHeading('내 쿠폰')).toBeOnTheScreen();
    expect(screen.getByText('1월 18일(월)까지')).toBeOnTheScreen();
  });

  it('rewrites the pending notifications', async () => {
    const adapters = await changeLanguage();

    expect(getNotificationBodies(adapters)).toEqual([
      '스타벅스 금액권 유효기간이 1일 남았어요',
    ]);
  });
});
