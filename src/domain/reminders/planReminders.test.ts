import { buildBenefit } from '../../../test/builders';
import { formatLocalTime } from '../../../test/stateQueries';
import { planReminders } from './planReminders';

const NOW = new Date(2027, 0, 8, 12);

function planTimes(overrides, reminderTime = '09:00') {
  return planReminders([buildBenefit(overrides)], reminderTime, NOW).map(
    ({ fireAt }) => formatLocalTime(fireAt),
  );
}

it('plans each offset at the reminder time, across a month boundary', () => {
  expect(
    planTimes({ expiresOn: '2027-03-02', offsets: [14, 7, 3, 1, 0] }, '20:30'),
  ).toEqual([
    '2027-02-16 20:30',
    '2027-02-23 20:30',
    '2027-02-27 20:30',
    '2027-03-01 20:30',
    '2027-03-02 20:30',
  ]);
});

it.each([
  ['11:59', []],
  ['12:00', []],
  ['12:01', ['2027-01-08 12:01']],
])(
  'at noon on the expiry day, a reminder time of %s plans %j',
  (reminderTime, expected) => {
    expect(planTimes({ expiresOn: '2027-01-08' }, reminderTime)).toEqual(
      expected,
    );
  },
);

it.each([{ status: 'used' }, { status: 'expired' }, { offsets: [] }])(
  'plans nothing for a benefit with %j',
  overrides => {
    expect(planTimes(overrides)).toEqual([]);
  },
);

it('orders by fireAt, and simultaneous reminders by the nearest expiry', () => {
  const benefits = [
    buildBenefit({ id: 'third', expiresOn: '2027-01-17', offsets: [7] }),
    buildBenefit({ id: 'second', expiresOn: '2027-01-10', offsets: [0] }),
    buildBenefit({ id: 'first', expiresOn: '2027-01-23', offsets: [14] }),
  ];

  const reminders = planReminders(benefits, '09:00', NOW);

  expect(reminders.map(({ benefitId }) => benefitId)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

describe('daylight-saving changes in Los Angeles and Auckland', () => {
  it.each([
    ['2027-03-15', ['2027-03-08 09:00', '2027-03-14 09:00']],
    ['2027-11-08', ['2027-11-01 09:00', '2027-11-07 09:00']],
    ['2027-04-05', ['2027-03-29 09:00', '2027-04-04 09:00']],
    ['2027-09-27', ['2027-09-20 09:00', '2027-09-26 09:00']],
  ])('keeps 09:00 local before %s', (expiresOn, expected) => {
    expect(planTimes({ expiresOn, offsets: [7, 1] })).toEqual(expected);
  });

  it.each([
    ['2027-03-14', /^2027-03-14 0[23]:30$/],
    ['2027-09-26', /^2027-09-26 0[23]:30$/],
  ])(
    'plans a reminder whose time may be skipped on %s',
    (expiresOn, expected) => {
      expect(planTimes({ expiresOn, offsets: [0] }, '02:30')).toEqual([
        expect.stringMatching(expected),
      ]);
    },
  );
});
