import { buildBenefit } from '../../../test/builders';
import {
  findDuplicate,
  groupByMonth,
  partitionByExpiry,
  selectActiveBenefits,
  selectArchivedBenefits,
} from './selectors';

const getIds = benefits => benefits.map(({ id }) => id);

it('lists active benefits by expiry, then by creation', () => {
  const benefits = Object.freeze([
    buildBenefit({ id: 'third', expiresOn: '2027-02-01' }),
    buildBenefit({ id: 'second', createdAt: new Date(2027, 0, 3) }),
    buildBenefit({ id: 'first', createdAt: new Date(2027, 0, 2) }),
    buildBenefit({ status: 'used' }),
    buildBenefit({ status: 'expired' }),
  ]);

  expect(getIds(selectActiveBenefits(benefits))).toEqual([
    'first',
    'second',
    'third',
  ]);
});

it('lists archived benefits with the most recent use or expiry first', () => {
  const benefits = Object.freeze([
    buildBenefit({ id: 'fourth', status: 'expired', expiresOn: '2026-11-01' }),
    buildBenefit({
      id: 'second',
      status: 'used',
      usedAt: new Date(2027, 0, 2),
    }),
    buildBenefit({ id: 'third', status: 'expired', expiresOn: '2026-12-01' }),
    buildBenefit({ id: 'first', status: 'used', usedAt: new Date(2027, 0, 3) }),
    buildBenefit(),
  ]);

  expect(getIds(selectArchivedBenefits(benefits))).toEqual([
    'first',
    'second',
    'third',
    'fourth',
  ]);
});

it('groups by the local month of use, or else of expiresOn', () => {
  const benefits = [
    buildBenefit({ id: 'a', usedAt: new Date(2027, 0, 1, 0, 0) }),
    buildBenefit({ id: 'b', usedAt: new Date(2026, 11, 31, 23, 59) }),
    buildBenefit({
      id: 'c',
      expiresOn: '2026-12-01',
      expiredAt: new Date(2027, 0, 5),
    }),
  ];

  expect(groupByMonth(benefits)).toMatchObject([
    { month: '2027-01-01', benefits: [{ id: 'a' }] },
    { month: '2026-12-01', benefits: [{ id: 'b' }, { id: 'c' }] },
  ]);
});

it('counts today through the seventh day as expiring soon', () => {
  const benefits = ['2027-03-08', '2027-03-15', '2027-03-16'].map(expiresOn =>
    buildBenefit({ expiresOn }),
  );

  expect(partitionByExpiry(benefits, '2027-03-08')).toMatchObject({
    expiringSoon: [{ expiresOn: '2027-03-08' }, { expiresOn: '2027-03-15' }],
    expiringLater: [{ expiresOn: '2027-03-16' }],
  });
});

describe('findDuplicate', () => {
  const benefits = [
    buildBenefit({ id: 'no-code' }),
    buildBenefit({ id: 'used', code: '12345678', status: 'used' }),
    buildBenefit({ id: 'active', code: '12345678' }),
    buildBenefit({ id: 'expired', code: 'Spring20', status: 'expired' }),
  ];

  it.each([
    ['1234-5678', 'active'],
    ['SPRING20', 'expired'],
    ['012345678', undefined],
    ['', undefined],
  ])('matches %j to %s', (code, expectedId) => {
    expect(findDuplicate(benefits, code)?.id).toBe(expectedId);
  });

  it('skips the benefit that is being edited', () => {
    expect(findDuplicate(benefits, '12345678', 'active').id).toBe('used');
  });
});
