import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasApiErrorCode } from '../../api/ApiError';
import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useBenefits } from '../../hooks/useStoreValue';
import type { Account } from '../../types/session.types';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountDialog({
  account,
  onClose,
}: {
  account: Account;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { accountDeletion, authentication } = useServices();
  const benefitCount = useBenefits().length;
  const [text, setText] = useState('');
  const [isTokenRejected, setIsTokenRejected] = useState(false);
  const { runAction, isPending, error, clearError } = useAsyncAction(
    caughtError => {
      if (hasApiErrorCode(caughtError, 'unauthorized')) {
        setIsTokenRejected(true);
      }
    },
  );

  async function reauthenticateAndDelete() {
    const { email, signInMethod } = account;
    if (signInMethod === 'apple' || email === null) {
      return accountDeletion.deleteAccountWithApple();
    }
    await authentication.requestEmailCode(email);
    onClose();
    navigation.navigate('DeletionCode', { email });
  }

  function submitDeletion() {
    Keyboard.dismiss();
    runAction(
      isTokenRejected ? reauthenticateAndDelete : accountDeletion.deleteAccount,
    );
  }

  return (
    <Dialog
      title={t('deleteAccount.title')}
      body={t('deleteAccount.body', { count: benefitCount })}
      action={{
        variant: 'danger',
        label: t('deleteAccount.action'),
        isDisabled: text.trim().toUpperCase() !== CONFIRMATION_WORD,
        isPending,
        onPress: submitDeletion,
      }}
      onClose={onClose}
    >
      <TextField
        isMonospace
        label={t('deleteAccount.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          clearError();
        }}
      />
      <AccountErrorBanner
        title={t('accountError.deleteTitle')}
        error={error}
        unauthorizedMessage={t('accountError.sessionExpired')}
        onRetry={submitDeletion}
      />
    </Dialog>
  );
}
