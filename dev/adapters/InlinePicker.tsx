import { format, isValid, parse } from 'date-fns';

import type { InlinePickerProps } from '../../src/types/adapters.types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A year that is partly typed, such as 0020, is out of range and is not reported.
const DATE_RANGE = { min: '1900-01-01', max: '9999-12-31' };

export function InlinePicker({
  mode,
  value,
  onChange,
  label,
  language,
  accentColor,
  colorScheme,
}: InlinePickerProps) {
  function handleChange(input: HTMLInputElement) {
    const date = parse(input.value, INPUT_FORMATS[mode], value);
    if (input.validity.valid && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      aria-label={label}
      className="inline-picker"
      defaultValue={format(value, INPUT_FORMATS[mode])}
      lang={language}
      onChange={event => handleChange(event.target)}
      style={{ accentColor, borderColor: accentColor, colorScheme }}
      type={mode}
      {...(mode === 'date' && DATE_RANGE)}
    />
  );
}
