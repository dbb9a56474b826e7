import { differenceInSeconds } from 'date-fns';
import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

function useSecondsUntilResend(): number {
  const { clock } = useServices().adapters;
  const resendAt = useStoreValue(
    'session',
    state => state.codeRequest?.resendAt,
  );
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const seconds = resendAt
    ? differenceInSeconds(resendAt, clock.getNow(), { roundingMethod: 'ceil' })
    : 0;
  const isCountingDown = seconds > 0;

  useEffect(() => {
    if (isCountingDown) {
      const interval = setInterval(rerender, 1000);
      return () => clearInterval(interval);
    }
  }, [isCountingDown]);

  return seconds;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendControl({
  email,
  onResent,
}: {
  email: string;
  onResent(): void;
}) {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { runAction, isPending, error } = useAsyncAction();
  const [hasResent, setHasResent] = useState(false);
  const seconds = useSecondsUntilResend();

  function resendCode() {
    runAction(async () => {
      await authentication.requestEmailCode(email);
      setHasResent(true);
      onResent();
    });
  }

  if (seconds > 0) {
    return (
      <>
        {hasResent && (
          <Banner
            tone="notice"
            icon="email-check-outline"
            title={t('emailCode.resent')}
          />
        )}
        <AppText
          size="subhead"
          color="textSecondary"
          align="center"
          style={styles.countdown}
        >
          {t('emailCode.resendIn', { time: formatCountdown(seconds) })}
        </AppText>
      </>
    );
  }
  return error === null ? (
    <Button
      variant="plain"
      icon="refresh"
      label={t('emailCode.resend')}
      isPending={isPending}
      onPress={resendCode}
    />
  ) : (
    <AccountErrorBanner
      title={t('accountError.sendTitle')}
      error={error}
      onRetry={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'], paddingVertical: 12 },
});
