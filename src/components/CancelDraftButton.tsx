import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackInterceptor } from '../hooks/useBackInterceptor';
import { Dialog } from './Dialog';
import { TextButton } from './TextButton';

interface Props {
  question: string;
  needsConfirmation: boolean;
  onDiscard(): void;
}

/** The Cancel button of a screen with unsaved input. It also handles Android's Back action. */
export function CancelDraftButton({
  question,
  needsConfirmation,
  onDiscard,
}: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestDiscard = needsConfirmation
    ? () => setIsConfirming(true)
    : onDiscard;
  useBackInterceptor(requestDiscard);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <TextButton
        color="text"
        label={t('common.cancel')}
        onPress={requestDiscard}
      />
      {isConfirming && (
        <Dialog
          title={question}
          body={t('confirm.discardBody')}
          action={{
            variant: 'danger',
            label: t('confirm.discard'),
            onPress: confirmDiscard,
          }}
          cancelLabel={t('confirm.keepEditing')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
