import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FONT_FAMILIES } from '../libs/theme/typography';
import {
  AppTextInput,
  type AppTextInputProps,
  type TextInputRef,
} from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';

interface Props extends Omit<AppTextInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  needsCheck?: boolean;
  isMonospace?: boolean;
  ref?: Ref<{ focus(): void }>;
}

export function TextField({
  label,
  error,
  needsCheck,
  isMonospace,
  ref,
  ...inputProps
}: Props) {
  const inputRef = useRef<TextInputRef>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
        <FieldFrame
          label={label}
          needsCheck={needsCheck}
          hasError={error !== undefined}
          isFocused={isFocused}
        >
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              isMonospace && inputProps.value !== '' && styles.monospace,
            ]}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      {error && <FieldMessage isError text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 23 },
  monospace: { fontFamily: FONT_FAMILIES.monospace },
});
