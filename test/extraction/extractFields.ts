import { extractBenefitFields } from '../../src/domain/extraction/extractBenefitFields';

/** A Tuesday. */
export const TODAY = '2027-03-02';

export function extractFields(text: string, today = TODAY) {
  const { title, place, code, expiresOn } = extractBenefitFields(text, today);
  return { title, place, code, expiresOn };
}
