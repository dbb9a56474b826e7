import type { ExtractionCase } from './cases';
import { findIncorrectFields, scoreCases } from './scoring';

function buildCase(expected: ExtractionCase['expected']): ExtractionCase {
  return { id: 'case', referenceDate: '2027-01-08', text: '', expected };
}

describe('findIncorrectFields', () => {
  it.each([
    [{ title: 'Free Fries' }, { title: 'freefries' }, []],
    [{ place: ['이디야', '이디야커피'] }, { place: '이디야커피' }, []],
    [{}, { code: 'SAVE20' }, []],
    [{ code: 'SAVE20' }, { code: 'save20' }, ['code']],
    [{ code: null }, { code: 'SAVE20' }, ['code']],
    [{ title: 'Free Fries' }, {}, ['title']],
  ])('compares %j with %j', (expected, actual, incorrectFields) => {
    expect(findIncorrectFields(buildCase(expected), actual)).toEqual(
      incorrectFields,
    );
  });
});

describe('scoreCases', () => {
  it.each([
    ['2027-03-05', 0],
    [undefined, 0],
    ['2027-05-03', 1],
  ])('counts the expiry %s as %i wrong dates', (expiresOn, count) => {
    const scores = scoreCases([buildCase({ expiresOn: '2027-03-05' })], () => ({
      expiresOn,
    }));

    expect(scores.wrongDate).toEqual({ count, total: 1 });
  });
});
