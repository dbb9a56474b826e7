import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useReportedAction } from '../hooks/useReportedAction';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../libs/theme/useTheme';
import type { PickerMode } from '../types/adapters.types';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

/** The caller renders pickerSheet, which presents the picker where the OS has no dialog for it. */
export function useDateTimePicker(
  mode: PickerMode,
  label: string,
  onPick: (value: Date) => void,
) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { dateTimePicker } = useServices().adapters;
  const { runAction } = useReportedAction();
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const closeSheet = () => setDraftValue(null);

  function openPicker(initialValue: Date): void {
    Keyboard.dismiss();
    if (dateTimePicker.presentation === 'inline') {
      setDraftValue(initialValue);
      return;
    }
    runAction(async () => {
      const value = await dateTimePicker.openDialog(mode, initialValue);
      if (value !== null) {
        onPick(value);
      }
    });
  }

  const pickerSheet = dateTimePicker.presentation === 'inline' &&
    draftValue !== null && (
      <Overlay label={label} onClose={closeSheet}>
        <Sheet title={label} onClose={closeSheet}>
          <View style={styles.picker}>
            <dateTimePicker.InlinePicker
              mode={mode}
              value={draftValue}
              onChange={setDraftValue}
              label={label}
              language={i18n.language}
              accentColor={colors.brandText}
              colorScheme={colorScheme}
            />
          </View>
          <Button
            label={t('common.done')}
            onPress={() => {
              closeSheet();
              onPick(draftValue);
            }}
          />
        </Sheet>
      </Overlay>
    );

  return { openPicker, pickerSheet };
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingBottom: 20, paddingTop: 8 },
});
