import { disassemble } from 'es-hangul';

import type { Benefit } from '../../types/benefit.types';

// "Iced Americano", "4821-9035"
const IGNORED_CHARACTERS = /[\s\u200b'’-]/g;
// NFKC would turn the keyboard's jamo ("ㅅ") into conjoining jamo, so it skips them.
const NON_JAMO_RUN = /[^ㄱ-ㅣ]+/g;
// "벅", "ㅄ"
const HANGUL_CHARACTER = /[가-힣ㄱ-ㅣ]/g;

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
    .replace(NON_JAMO_RUN, run => run.normalize('NFKC'))
    .replace(IGNORED_CHARACTERS, '')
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
  return index
    .filter(
      entry =>
        entry.jamo.includes(queryJamo) ||
        entry.initialConsonants.includes(queryJamo),
    )
    .map(entry => entry.benefit);
}
