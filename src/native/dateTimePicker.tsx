import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import type {
  DateTimePicker,
  InlinePickerProps,
} from '../types/adapters.types';

function InlinePicker({
  mode,
  value,
  onChange,
  label,
  language,
  accentColor,
  colorScheme,
}: InlinePickerProps) {
  return (
    <SystemPicker
      accentColor={accentColor}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      mode={mode}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={colorScheme}
      value={value}
    />
  );
}

export const iosDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  InlinePicker,
};

export const androidDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  openDialog: (mode, value) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode,
        value,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
