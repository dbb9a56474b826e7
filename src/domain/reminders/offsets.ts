import type { OffsetDays } from '../../types/benefit.types';

export const OFFSET_DAYS: readonly OffsetDays[] = [14, 7, 3, 1, 0];

export function toggleOffset(
  offsets: OffsetDays[],
  toggledOffset: OffsetDays,
): OffsetDays[] {
  return OFFSET_DAYS.filter(offset =>
    offset === toggledOffset
      ? !offsets.includes(offset)
      : offsets.includes(offset),
  );
}
