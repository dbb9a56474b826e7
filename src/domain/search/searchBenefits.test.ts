import { buildBenefit } from '../../../test/builders';
import { createSearchIndex, searchBenefits } from './searchBenefits';

const index = createSearchIndex([
  buildBenefit({
    id: 'americano',
    title: '아이스 아메리카노',
    place: '스타벅스',
    code: '482190357716',
  }),
  buildBenefit({
    id: 'latte',
    title: 'Caffè Latte',
    place: 'Joe’s Diner',
    note: 'From Mina (birthday)',
  }),
  buildBenefit({
    id: 'card',
    title: '상품권 30,000원',
    place: 'GS25',
    code: 'GC-77AB',
  }),
  buildBenefit({ id: 'chicken', title: '닭강정', place: null }),
]);

function searchIds(query) {
  return searchBenefits(index, query).map(({ id }) => id);
}

it.each([
  ['the title', '아메리카노', 'americano'],
  ['the place', '스타벅스', 'americano'],
  ['the note', 'birthday', 'latte'],
  ['part of the number', '9035', 'americano'],
  ['a grouped number', '4821 9035-7716', 'americano'],
  ['a code without its dash', 'gc77ab', 'card'],
  ['another case', 'LATTE', 'latte'],
  ['omitted spaces', '아이스아메', 'americano'],
  ['added spaces', ' 스타 벅스 ', 'americano'],
  ['a straight apostrophe', "joe's", 'latte'],
  ['an omitted accent', 'caffe', 'latte'],
  ['an amount without its comma', '30000', 'card'],
  ['full-width letters', 'ＧＳ２５', 'card'],
  ['decomposed Hangul', '스타벅스'.normalize('NFD'), 'americano'],
  ['initial consonants', 'ㅅㅌㅂㅅ', 'americano'],
  ['initial consonants that the keyboard joined', 'ㅅㅌㅄ', 'americano'],
  ['initial consonants across a space', 'ㅇㅇㅅㅇㅁ', 'americano'],
  ['a partly typed final consonant', '달', 'chicken'],
  ['regular expression syntax as text', '(birth', 'latte'],
])('matches %s', (_name, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it.each([
  'ㅅ',
  '스',
  '슽',
  '스타',
  '스탑',
  '스타버',
  '스타벅',
  '스타벇',
  '스타벅스',
])('keeps the match at the keystroke %s', query => {
  expect(searchIds(query)).toContain('americano');
});

it.each([
  ['unrelated text', 'pizza'],
  ['text that spans two fields', '카노스타'],
  ['an absent field', 'null'],
  ['a final consonant as an initial one', 'ㄱㅅ'],
])('does not match %s', (_name, query) => {
  expect(searchIds(query)).toEqual([]);
});

it('keeps the order of the benefits', () => {
  expect(searchIds('77')).toEqual(['americano', 'card']);
});
