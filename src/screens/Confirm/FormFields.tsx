import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScrollBody } from '../../components/ScrollBody';
import { DraftTextField } from './DraftTextField';
import { ExpiryField } from './ExpiryField';
import { ReminderField } from './ReminderField';
import type { BenefitDraft } from './useBenefitDraft';

interface Props {
  draft: BenefitDraft;
  /** Shown above the fields. */
  children: ReactNode;
}

export function FormFields({ draft, children }: Props) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const expiryOffset = useRef(0);

  // react-hook-form focuses an invalid text field, which scrolls it into view. The date has no input to focus.
  const scrollToExpiryError = useEffectEvent(() => {
    if (draft.errors.expiresOn && Object.keys(draft.errors).length === 1) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: expiryOffset.current });
    }
  });
  useEffect(() => scrollToExpiryError(), [draft.submitCount]);

  return (
    <ScrollBody ref={scrollRef} gap={8}>
      {children}
      <DraftTextField draft={draft} name="title" nextName="place" />
      <DraftTextField draft={draft} name="place" nextName="code" />
      <DraftTextField draft={draft} name="code" />
      <View
        onLayout={event => {
          expiryOffset.current = event.nativeEvent.layout.y;
        }}
      >
        <ExpiryField draft={draft} />
      </View>
      <DraftTextField draft={draft} name="note" />
      <ReminderField draft={draft} />
    </ScrollBody>
  );
}
