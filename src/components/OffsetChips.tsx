import { useTranslation } from 'react-i18next';

import { OFFSET_DAYS } from '../domain/reminders/offsets';
import type { OffsetDays } from '../types/benefit.types';
import { Chip, ChipGroup } from './Chip';

interface Props {
  offsets: OffsetDays[];
  onToggle(offsetDays: OffsetDays): void;
}

export function OffsetChips({ offsets, onToggle }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {OFFSET_DAYS.map(offsetDays => (
        <Chip
          key={offsetDays}
          isCompact
          role="checkbox"
          label={t(`offset.days${offsetDays}`)}
          isSelected={offsets.includes(offsetDays)}
          onPress={() => onToggle(offsetDays)}
        />
      ))}
    </ChipGroup>
  );
}
