import {
  HELD_OUT_SET,
  loadCases,
  TUNING_SETS,
} from '../../../test/extraction/cases';
import { extractFields, TODAY } from '../../../test/extraction/extractFields';
import {
  findIncorrectFields,
  scoreCases,
} from '../../../test/extraction/scoring';
import { extractBenefitFields } from './extractBenefitFields';

describe('extractBenefitFields', () => {
  it.each(TUNING_SETS.flatMap(loadCases))(
    'returns the expected fields of $id',
    testCase => {
      const actual = extractFields(testCase.text, testCase.referenceDate);

      const incorrectValues = findIncorrectFields(testCase, actual).map(
        field => [field, actual[field]],
      );

      expect(incorrectValues).toEqual([]);
    },
  );

  it.each([
    ['title', 0.85],
    ['place', 0.9],
    ['code', 0.95],
    ['expiresOn', 0.95],
    ['allFields', 0.8],
  ] as const)(
    'scores %s at least %d on the held-out set',
    (metric, minimum) => {
      const scores = scoreCases(loadCases(HELD_OUT_SET), extractBenefitFields);

      const { count, total } = scores[metric];
      expect(count / total).toBeGreaterThanOrEqual(minimum);
    },
  );

  it('returns no wrong date on the held-out set', () => {
    const scores = scoreCases(loadCases(HELD_OUT_SET), extractBenefitFields);

    expect(scores.wrongDate).toEqual({ count: 0, total: 60 });
  });

  it('returns the range of each value in the normalized text', () => {
    const text =
      '상품명：라떼\r\n교환처     설빙\r\n유효기간 2027.04.15\r\n6152 8044 7319';

    expect(extractBenefitFields(text, TODAY)).toEqual({
      title: '라떼',
      place: '설빙',
      code: '615280447319',
      expiresOn: '2027-04-15',
      confidence: { expiresOn: 0.95 },
      isYearInferred: false,
      normalizedText:
        '상품명:라떼\n교환처\t설빙\n유효기간 2027.04.15\n6152 8044 7319',
      ranges: {
        title: { start: 4, end: 6 },
        place: { start: 11, end: 13 },
        expiresOn: { start: 19, end: 29 },
        code: { start: 30, end: 44 },
      },
      dateCandidates: ['2027-04-15'],
    });
  });

  it.each([
    ['empty text', ''],
    ['a deadline at work', '3월 5일까지 보고서 제출해 주세요'],
    ['a bank account', '국민 123456-01-234567 홍길동 여기로 3만원 보내줘'],
    ['a sign-in code', 'Your Uber code is 4821. Reply STOP'],
    ['a meeting', 'Are you free on 3/14? We could meet at Starbucks'],
    ['a renewal', 'Your car insurance expires on 25/03/2027. Policy 88273645'],
    ['the end of a trial', 'Your Spotify free trial ends on March 9, 2027.'],
  ])('returns no field for %s', (_kind, text) => {
    expect(extractFields(text)).toEqual({});
  });

  it('reads an English coupon under a Korean carrier tag', () => {
    const text =
      '[국외발신]\nTile Barn: Take $15 off your order with code TILE15. Expires March 20, 2027.';

    expect(extractFields(text)).toEqual({
      title: '$15 off your order',
      place: 'Tile Barn',
      code: 'TILE15',
      expiresOn: '2027-03-20',
    });
  });

  it('reads recognized text with a space after each syllable', () => {
    const text =
      '스 타 벅 스\n카 페 라 떼\n1234 5678 9012\n교 환 처 스 타 벅 스\n유 효 기 간 2027 년 06 월 05 일';

    expect(extractFields(text)).toEqual({
      title: '카페라떼',
      place: '스타벅스',
      code: '123456789012',
      expiresOn: '2027-06-05',
    });
  });
});
