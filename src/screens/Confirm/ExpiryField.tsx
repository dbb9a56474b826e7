import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { FieldMessage } from '../../components/FieldMessage';
import { Touchable } from '../../components/Touchable';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import {
  getDaysUntilExpiry,
  parseCalendarDate,
  toCalendarDate,
} from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useStoreValue';
import type { BenefitDraft } from './useBenefitDraft';

export function ExpiryField({ draft }: { draft: BenefitDraft }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const today = useToday();
  const fieldName = t('confirm.field.expiresOn');
  const { openPicker, pickerSheet } = useDateTimePicker(
    'date',
    fieldName,
    date => draft.editField('expiresOn', toCalendarDate(date)),
  );

  const { expiresOn } = draft.values;
  const hasDate = expiresOn !== '';
  const hasError = draft.errors.expiresOn !== undefined;
  const needsCheck = draft.uncheckedFields.includes('expiresOn');
  const candidates = hasDate ? [] : (draft.extraction?.dateCandidates ?? []);
  const valueText = hasDate
    ? formatFullDate(expiresOn, 'weekday')
    : t('confirm.chooseDate');

  function describeDistance(): string {
    const count = getDaysUntilExpiry(expiresOn, today);
    if (count < 0) {
      return t('confirm.datePassed');
    }
    return count === 0
      ? t('confirm.dateToday')
      : t('confirm.dateIn', { count });
  }

  const label = hasDate ? `${fieldName} · ${describeDistance()}` : fieldName;

  return (
    <>
      <Touchable
        aria-label={[label, needsCheck && t('confirm.pleaseCheck'), valueText]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          openPicker(parseCalendarDate(hasDate ? expiresOn : today))
        }
      >
        <FieldFrame
          icon="calendar-blank-outline"
          label={label}
          needsCheck={needsCheck}
          hasError={hasError}
        >
          <AppText size="body" color={hasDate ? 'text' : 'textSecondary'}>
            {valueText}
          </AppText>
        </FieldFrame>
      </Touchable>
      {candidates.length > 0 && (
        <>
          <FieldMessage isError={hasError} text={t('confirm.dateCandidates')} />
          <ChipGroup>
            {candidates.map(date => (
              <Chip
                key={date}
                label={formatFullDate(date, 'day')}
                onPress={() => draft.editField('expiresOn', date)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {candidates.length === 0 && hasError && (
        <FieldMessage isError text={t('confirm.dateRequired')} />
      )}
      {needsCheck && draft.extraction?.isYearInferred && (
        <FieldMessage
          text={t('confirm.yearInferred', { year: expiresOn.slice(0, 4) })}
        />
      )}
      {pickerSheet}
    </>
  );
}
