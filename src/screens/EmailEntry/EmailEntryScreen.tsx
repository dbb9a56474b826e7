import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { Button } from '../../components/Button';
import { BackButton, Header } from '../../components/Header';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { parseEmailAddress } from '../../domain/parseEmailAddress';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.types';

export function EmailEntryScreen({
  navigation,
}: RootScreenProps<'EmailEntry'>) {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { runAction, isPending, error } = useAsyncAction();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = parseEmailAddress(text);

  function submitAddress() {
    setIsSubmitted(true);
    if (email !== null) {
      runAction(async () => {
        await authentication.requestEmailCode(email);
        navigation.navigate('EmailCode', { email });
      });
    }
  }

  return (
    <Screen
      header={<Header left={<BackButton />} />}
      footer={
        <Button
          label={t('emailEntry.submit')}
          isPending={isPending}
          onPress={submitAddress}
        />
      }
    >
      <ScrollBody>
        <PageIntro title={t('emailEntry.title')}>
          {t('emailEntry.body')}
        </PageIntro>
        <TextField
          autoFocus
          label={t('emailEntry.label')}
          placeholder={t('emailEntry.placeholder')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          value={text}
          error={
            isSubmitted && email === null ? t('emailEntry.invalid') : undefined
          }
          onChangeText={setText}
          onSubmitEditing={submitAddress}
        />
        <AccountErrorBanner
          title={t('accountError.sendTitle')}
          error={error}
          onRetry={submitAddress}
        />
      </ScrollBody>
    </Screen>
  );
}
