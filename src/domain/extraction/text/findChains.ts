import englishChains from '../data/englishChains.json';
import koreanChains from '../data/koreanChains.json';
import { HANGUL } from './hangul';
import { createMisreadIndex, findMisreadWord } from './misreadIndex';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { createSpan, getTextBefore, removeOverlaps, type Span } from './spans';

const CONTEXT_LENGTH = 12;
/** Shorter names also occur as ordinary words: "공차기", "pret". */
const MIN_DISTINCT_KOREAN_LENGTH = 3;
const MIN_DISTINCT_ENGLISH_LENGTH = 5;
// "에서" after "설빙"
const KOREAN_WORD_END =
  /^(?:[^가-힣]|$|에서|[은는이가의을를도](?![가-힣])|쿠폰|기프|상품권|매장|앱)/;
// "at " before "Target"
const NAME_PREFIX = /(?:\b(?:at|from) |(?:^|\n)\W{0,3})$/;
// " gift card" after "Apple"
const NAME_SUFFIX =
  /^(?:\W{0,2}(?:\n|$)|[:.,!]| (?:e-?)?gift| (?:coupon|voucher|circle|rewards|stores?)\b)/i;

const KOREAN_ENTRIES = Object.entries<string[]>(koreanChains).flatMap(
  ([name, aliases]) =>
    // A Latin alias is the logo, which stands for the Korean name.
    [name, ...aliases].map((alias): [string, string] => [
      alias,
      HANGUL.test(alias) ? alias : name,
    ]),
);
const KOREAN_INDEX = createPhraseIndex(KOREAN_ENTRIES);
const MISREAD_KOREAN_INDEX = createMisreadIndex(
  KOREAN_ENTRIES.filter(([alias]) => alias.length > MIN_DISTINCT_KOREAN_LENGTH),
);
const ENGLISH_INDEX = createPhraseIndex(
  [...englishChains.distinctNames, ...englishChains.commonWordNames].map(
    name => [
      name,
      { isCommonWord: englishChains.commonWordNames.includes(name) },
    ],
  ),
);

function findKoreanChains(text: string): Span[] {
  return findPhrases(KOREAN_INDEX, text)
    .filter(({ start, end, value }) => {
      const isDistinct =
        value.length >= MIN_DISTINCT_KOREAN_LENGTH &&
        end - start <= value.length;
      return (
        isDistinct ||
        KOREAN_WORD_END.test(text.slice(end, end + CONTEXT_LENGTH))
      );
    })
    .map(({ start, end, value }) => ({ text: value, start, end }));
}

function findEnglishChains(text: string): Span[] {
  return findPhrases(ENGLISH_INDEX, text)
    .filter(({ start, end, value }) => {
      const isCapitalized = text[start] === text[start].toUpperCase();
      if (!value.isCommonWord) {
        return isCapitalized || end - start >= MIN_DISTINCT_ENGLISH_LENGTH;
      }
      return (
        isCapitalized &&
        NAME_PREFIX.test(getTextBefore(text, start, CONTEXT_LENGTH)) &&
        NAME_SUFFIX.test(text.slice(end, end + CONTEXT_LENGTH))
      );
    })
    .map(({ start, end }) =>
      createSpan(text.slice(start, end).replaceAll('\n', ' '), start),
    );
}

/** Returns each mention of a known chain, in text order. */
export function findChains(text: string, isKorean: boolean): Span[] {
  return removeOverlaps(
    isKorean ? findKoreanChains(text) : findEnglishChains(text),
  );
}

/** Corrects a Korean chain name with one misread syllable, such as "스타빅스". */
export function findMisreadChain(span: Span): Span | undefined {
  const name = findMisreadWord(MISREAD_KOREAN_INDEX, span.text);
  return name === undefined ? undefined : { ...span, text: name };
}
