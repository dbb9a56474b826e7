import { buildBenefit } from '../../test/builders';
import { createI18n } from '../libs/i18n/createI18n';
import { buildNotifications } from './buildNotifications';

function buildBody(language, offsetDays, title, place) {
  const benefit = buildBenefit({ title, place });
  const scheduled = [
    { benefitId: benefit.id, offsetDays, fireAt: new Date(2027, 0, 11, 9) },
  ];
  const { t } = createI18n([language]);
  return buildNotifications(t, { scheduled, overflowAt: null }, [benefit])[0]
    .body;
}

describe.each([
  ['with Intl.PluralRules', Intl.PluralRules],
  ['without Intl.PluralRules, as on Hermes', undefined],
])('%s', (_name, pluralRules) => {
  const originalPluralRules = Intl.PluralRules;
  beforeEach(() => {
    Intl.PluralRules = pluralRules;
  });
  afterEach(() => {
    Intl.PluralRules = originalPluralRules;
  });

  it.each([
    [7, 'Maple Coffee', 'Latte at Maple Coffee expires in 7 days'],
    [1, 'Maple Coffee', 'Latte at Maple Coffee expires in 1 day'],
    [0, 'Maple Coffee', 'Latte at Maple Coffee expires today'],
    [14, null, 'Latte expires in 14 days'],
    [0, null, 'Latte expires today'],
  ])(
    'writes English for offsetDays %d and place %s',
    (offsetDays, place, expected) => {
      expect(buildBody('en', offsetDays, 'Latte', place)).toBe(expected);
    },
  );

  it.each([
    [7, '카페', '카페 라떼 유효기간이 7일 남았어요'],
    [1, '카페', '카페 라떼 유효기간이 1일 남았어요'],
    [0, null, '라떼 유효기간이 오늘 끝나요'],
  ])(
    'writes Korean for offsetDays %d and place %s',
    (offsetDays, place, expected) => {
      expect(buildBody('ko', offsetDays, '라떼', place)).toBe(expected);
    },
  );
});

describe.each([
  '{{x}}',
  '{{place}}',
  '{{title}}',
  '{{- place}}',
  '{{',
  '$t(a)',
  '$t(common.appName)',
  "$& $1 $$ $'",
  "<b>Ben & Jerry's</b>",
])('%s stays text', text => {
  it('in the title', () => {
    expect(buildBody('en', 0, text, 'Cafe')).toBe(
      `${text} at Cafe expires today`,
    );
  });

  it('in the place', () => {
    expect(buildBody('en', 0, 'Latte', text)).toBe(
      `Latte at ${text} expires today`,
    );
  });
});
