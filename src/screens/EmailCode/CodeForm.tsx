import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasApiErrorCode } from '../../api/ApiError';
import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { AppText } from '../../components/AppText';
import type { TextInputRef } from '../../components/AppTextInput';
import { BackButton, Header } from '../../components/Header';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import {
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/parseSignInCode';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../libs/theme/useTheme';
import { CodeInput } from './CodeInput';
import { ResendControl } from './ResendControl';

interface Props {
  email: string;
  title: string;
  errorTitle: string;
  onSubmit(email: string, code: string): Promise<void>;
}

export function CodeForm({ email, title, errorTitle, onSubmit }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInputRef>(null);
  const [code, setCode] = useState('');
  const { runAction, isPending, error, clearError } = useAsyncAction(
    caughtError => {
      if (hasApiErrorCode(caughtError, 'unauthorized')) {
        setCode('');
      }
    },
  );

  function changeCode(text: string) {
    const nextCode = parseSignInCode(text);
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    submitWhenComplete(nextCode);
  }

  function submitWhenComplete(enteredCode: string) {
    clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      runAction(() => onSubmit(email, enteredCode));
    } else {
      inputRef.current?.focus();
    }
  }

  return (
    <Screen header={<Header left={<BackButton />} />}>
      <ScrollBody>
        <PageIntro title={title}>
          {t('emailCode.beforeAddress')}
          <AppText font="semibold">{email}</AppText>
          {t('emailCode.afterAddress')}
        </PageIntro>
        <CodeInput ref={inputRef} code={code} onChangeText={changeCode} />
        <AccountErrorBanner
          title={errorTitle}
          error={error}
          unauthorizedMessage={t('accountError.invalidCode')}
          onRetry={() => submitWhenComplete(code)}
        />
        {isPending && (
          <ActivityIndicator
            aria-label={t('emailCode.verifying')}
            color={colors.brandText}
          />
        )}
        <ResendControl
          email={email}
          onResent={() => {
            setCode('');
            clearError();
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
