import { buildBenefit, buildDetails } from '../../../test/builders';
import {
  applyDetails,
  canRestoreBenefit,
  createBenefit,
  isImageDueForDeletion,
  MANUAL_SOURCE,
} from './lifecycle';

const NOW = new Date(2027, 0, 8, 23, 59);

it.each([
  ['2027-01-08', 'active', null],
  ['2027-01-07', 'expired', NOW],
])(
  'creates a benefit that expires on %s as %s',
  (expiresOn, status, expiredAt) => {
    const identity = { id: 'latte', userId: 'user-1' };

    const benefit = createBenefit(
      identity,
      MANUAL_SOURCE,
      buildDetails({ expiresOn }),
      NOW,
    );

    expect(benefit).toMatchObject({ status, expiredAt, usedAt: null });
  },
);

it.each([
  ['active', '2027-01-07', 'expired'],
  ['expired', '2027-01-09', 'active'],
  ['used', '2027-01-07', 'used'],
])(
  'editing a benefit with status %s to expire on %s gives %s',
  (status, expiresOn, expected) => {
    const benefit = applyDetails(
      buildBenefit({ status }),
      buildDetails({ expiresOn }),
      NOW,
    );

    expect(benefit.status).toBe(expected);
  },
);

it.each([
  [{ imagePath: 'a.png' }, true],
  [{ imagePath: null }, true],
  [{ expiresOn: '2027-01-08' }, true],
  [{ expiresOn: '2027-01-07' }, false],
  [{ imageDeletedAt: NOW }, false],
  [{ status: 'expired' }, false],
])('canRestoreBenefit with %j is %s', (overrides, expected) => {
  expect(
    canRestoreBenefit(
      buildBenefit({ status: 'used', ...overrides }),
      '2027-01-08',
    ),
  ).toBe(expected);
});

describe('isImageDueForDeletion', () => {
  const archivedAt = new Date(2027, 2, 10, 15);

  it.each([
    ['usedAt', new Date(2027, 2, 17, 14, 59), false],
    ['usedAt', new Date(2027, 2, 17, 15), true],
    ['expiredAt', new Date(2027, 2, 17, 14, 59), false],
    ['expiredAt', new Date(2027, 2, 17, 15), true],
  ])('counts 7 local days from %s: at %p it is %s', (field, now, expected) => {
    const benefit = buildBenefit({ imagePath: 'a.png', [field]: archivedAt });

    expect(isImageDueForDeletion(benefit, now)).toBe(expected);
  });

  it.each([
    ['an active benefit', { imagePath: 'a.png' }],
    ['a benefit without an image', { status: 'used', usedAt: archivedAt }],
  ])('is false for %s', (_name, overrides) => {
    expect(
      isImageDueForDeletion(buildBenefit(overrides), new Date(2030, 0, 1)),
    ).toBe(false);
  });
});
