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
import { useServices } from '../../hooks/useServices';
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
  const { authentication } = useServices();
  const inputRef = useRef<TextInputRef>(null);
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);
  const resend = useAsyncAction();
  const verification = useAsyncAction(caughtError => {
    if (hasApiErrorCode(caughtError, 'unauthorized')) {
      setCode('');
    }
  });

  function changeCode(text: string) {
    const nextCode = parseSignInCode(text);
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    submitWhenComplete(nextCode);
  }

  function submitWhenComplete(enteredCode: string) {
    verification.clearError();
    resend.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      verification.runAction(() => onSubmit(email, enteredCode));
    } else {
      inputRef.current?.focus();
    }
  }

  function resendCode() {
    verification.clearError();
    resend.runAction(async () => {
      await authentication.requestEmailCode(email);
      setHasResent(true);
      setCode('');
    });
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
          error={verification.error}
          unauthorizedMessage={t('accountError.invalidCode')}
          onRetry={() => submitWhenComplete(code)}
        />
        {verification.isPending && (
          <ActivityIndicator
            aria-label={t('emailCode.verifying')}
            color={colors.brandText}
          />
        )}
        <ResendControl
          isPending={resend.isPending}
          hasResent={hasResent}
          error={resend.error}
          onResend={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
}
