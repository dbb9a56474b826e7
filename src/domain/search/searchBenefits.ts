import { disassemble } from 'es-hangul';

import type { Benefit } from '../../types/benefit.types';

// "Iced Americano", "4821-9035", "30,000" and the combining accent of a decomposed "é"
const IGNORED_CHARACTERS = /[\s\u200b'’,-]|[\u0300-\u036f]/g;
// NFKD would turn the keyboard's jamo ("ㅅ") into conjoining jamo, so it skips them.
const NON_JAMO_RUN = /[^ㄱ-ㅣ]+/g;
// "벅", "ㅄ"
const HANGUL_CHARACTER = /[가-힣ㄱ-ㅣ]/g;
// "ㅡ" in "ㅅㅡㅌ"
const VOWEL_JAMO = /[ㅏ-ㅣ]/;

export interface SearchEntry {
  benefit: Benefit;
  /** 스타벅스 as ㅅㅡㅌㅏㅂㅓㄱㅅㅡ, which a syllable still being composed (스탑) also matches. */
  jamo: string;
  /** 스타벅스 as ㅅㅌㅂㅅ. */
  initialConsonants: string;
}

const jamoCache = new Map<string, string>();

function getJamo(character: string): string {
  let jamo = jamoCache.get(character);
  if (jamo === undefined) {
    jamo = disassemble(character);
    jamoCache.set(character, jamo);
  }
  return jamo;
}

function normalizeSearchText(text: string): string {
  return text
    .replace(NON_JAMO_RUN, run => run.normalize('NFKD'))
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .toLowerCase();
}

export function createSearchIndex(benefits: Benefit[]): SearchEntry[] {
  return benefits.map(benefit => {
    // A normalized query has no line break, so a match cannot span two fields.
    const text = [benefit.title, benefit.place, benefit.note, benefit.code]
      .map(field => normalizeSearchText(field ?? ''))
      .join('\n');
    return {
      benefit,
      jamo: text.replace(HANGUL_CHARACTER, getJamo),
      initialConsonants: text.replace(
        HANGUL_CHARACTER,
        character => getJamo(character)[0],
      ),
    };
  });
}

export function searchBenefits(index: SearchEntry[], query: string): Benefit[] {
  const queryJamo = normalizeSearchText(query).replace(
    HANGUL_CHARACTER,
    getJamo,
  );
  // In jamo, ㄱㅅ would also match the final consonant of 벅 before 스.
  const searchedField = VOWEL_JAMO.test(queryJamo)
    ? 'jamo'
    : 'initialConsonants';
  return index
    .filter(entry => entry[searchedField].includes(queryJamo))
    .map(entry => entry.benefit);
}
