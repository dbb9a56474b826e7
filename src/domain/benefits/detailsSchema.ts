import { z } from 'zod';

import { OFFSET_DAYS } from '../reminders/offsets';
import { normalizeCode } from './couponCode';

export const MAX_FIELD_LENGTHS = { title: 80, place: 60, code: 64, note: 200 };

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

const textSchema = z.string().normalize('NFC').trim();

/** Validates the Confirm form and the benefits in a backup. An absent optional field is ''. */
export const detailsSchema = z.object({
  title: textSchema.min(1).max(MAX_FIELD_LENGTHS.title),
  place: textSchema.max(MAX_FIELD_LENGTHS.place).transform(convertEmptyToNull),
  code: z
    .string()
    .overwrite(normalizeCode)
    .max(MAX_FIELD_LENGTHS.code)
    .transform(convertEmptyToNull),
  expiresOn: z.iso.date(),
  note: textSchema.max(MAX_FIELD_LENGTHS.note).transform(convertEmptyToNull),
  offsets: z
    .array(z.literal(OFFSET_DAYS))
    .transform(offsets =>
      OFFSET_DAYS.filter(offset => offsets.includes(offset)),
    ),
});

export type DetailsInput = z.input<typeof detailsSchema>;

export function toDetailsInput(
  details: z.output<typeof detailsSchema>,
): DetailsInput {
  return {
    title: details.title,
    place: details.place ?? '',
    code: details.code ?? '',
    expiresOn: details.expiresOn,
    note: details.note ?? '',
    offsets: details.offsets,
  };
}
