import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountErrorBanner } from '../../components/AccountErrorBanner';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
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

interface Props {
  isPending: boolean;
  hasResent: boolean;
  /** null unless the last resend failed. */
  error: unknown;
  onResend(): void;
}

export function ResendControl({
  isPending,
  hasResent,
  error,
  onResend,
}: Props) {
  const { t } = useTranslation();
  const seconds = useSecondsUntilResend();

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
      onPress={onResend}
    />
  ) : (
    <AccountErrorBanner
      title={t('accountError.sendTitle')}
      error={error}
      onRetry={onResend}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'], paddingVertical: 12 },
});
