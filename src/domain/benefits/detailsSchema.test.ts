import { detailsSchema, toDetailsInput } from './detailsSchema';

const INPUT = {
  title: 'Latte',
  place: '',
  code: '',
  note: '',
  expiresOn: '2027-01-18',
  offsets: [7, 1, 0],
};

function getInvalidFields(overrides) {
  const { error } = detailsSchema.safeParse({ ...INPUT, ...overrides });
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

it.each([
  ['title', ' Latte ', 'Latte'],
  ['title', '라떼'.normalize('NFD'), '라떼'],
  ['place', '  ', null],
  ['note', '', null],
  ['code', ' ', null],
  ['code', '0012 3456-7890', '001234567890'],
  ['expiresOn', '2028-02-29', '2028-02-29'],
  ['offsets', [0, 14, 0, 3], [14, 3, 0]],
  ['offsets', [], []],
])('converts %s %j to %j', (field, value, expected) => {
  expect(detailsSchema.parse({ ...INPUT, [field]: value })[field]).toEqual(
    expected,
  );
});

it.each([
  ['title', ''],
  ['title', ' \n'],
  ['expiresOn', ''],
  ['expiresOn', '2027-02-29'],
  ['expiresOn', '2027-1-8'],
  ['expiresOn', '2027-01-08T00:00:00Z'],
  ['offsets', [5]],
])('rejects %s %j', (field, value) => {
  expect(getInvalidFields({ [field]: value })).toEqual([field]);
});

describe.each([
  ['title', 80],
  ['place', 60],
  ['code', 64],
  ['note', 200],
])('%s, limited to %d characters', (field, maxLength) => {
  it('accepts the limit', () => {
    expect(getInvalidFields({ [field]: '가'.repeat(maxLength) })).toEqual([]);
  });

  it('rejects one more', () => {
    expect(getInvalidFields({ [field]: '가'.repeat(maxLength + 1) })).toEqual([
      field,
    ]);
  });
});

it('converts parsed details back to the same input', () => {
  expect(toDetailsInput(detailsSchema.parse(INPUT))).toEqual(INPUT);
});
