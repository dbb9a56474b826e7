import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { Button } from '../../components/Button';
import { Tag } from '../../components/Tag';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { SignInMethod } from '../../types/session.types';

function MethodOption({
  method,
  children,
}: {
  method: SignInMethod;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const lastSignInMethod = useStoreValue(
    'deviceSettings',
    state => state.lastSignInMethod,
  );
  return (
    <View>
      {children}
      {method === lastSignInMethod && (
        <View style={styles.tag}>
          <Tag label={t('welcome.lastUsed')} />
        </View>
      )}
    </View>
  );
}

export function SignInButtons() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { adapters, session } = useServices();
  const { runAction, isPending, error } = useAsyncAction();
  const signInWithApple = () => runAction(session.signInWithApple);

  return (
    <>
      <AccountErrorBanner
        title={t('accountError.signInTitle')}
        error={error}
        unauthorizedMessage={t('accountError.appleRejected')}
        onRetry={signInWithApple}
      />
      {adapters.appleSignIn.isAvailable() && (
        <MethodOption method="apple">
          <Button
            variant="apple"
            icon="apple"
            label={t('welcome.apple')}
            isPending={isPending}
            onPress={signInWithApple}
          />
        </MethodOption>
      )}
      <MethodOption method="email">
        <Button
          variant="outline"
          icon="email-outline"
          label={t('welcome.email')}
          isDisabled={isPending}
          onPress={() => navigation.navigate('EmailEntry')}
        />
      </MethodOption>
    </>
  );
}

const styles = StyleSheet.create({
  tag: { pointerEvents: 'none', position: 'absolute', right: 20, top: -10 },
});
