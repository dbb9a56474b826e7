import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { useFormatter } from '../hooks/useFormatter';
import { describeLocalError } from '../libs/describeLocalError';
import { AccountMismatchError } from '../services/accountDeletion.service';
import { Banner } from './Banner';
import type { IconName } from './Icon';

const ICONS: Partial<Record<ApiErrorCode, IconName>> = {
  offline: 'wifi-off',
  timeout: 'wifi-off',
  rateLimited: 'timer-sand',
};

interface Props {
  title: string;
  /** Nothing is rendered for null. */
  error: unknown;
  /** What a 401 response means for the failed call. */
  unauthorizedMessage?: string;
  onRetry(): void;
}

export function AccountErrorBanner({
  title,
  error,
  unauthorizedMessage,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  function describeError(): string | undefined {
    if (error instanceof AccountMismatchError) {
      return t('accountError.otherAccount');
    }
    if (!(error instanceof ApiError)) {
      return describeLocalError(t, error);
    }
    switch (error.code) {
      case 'unauthorized':
        return unauthorizedMessage;
      case 'rateLimited':
        return t('accountError.rateLimited', {
          duration: formatDuration(error.retryAfterSeconds),
        });
      default:
        return t(`accountError.${error.code}`);
    }
  }

  if (error === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon={error instanceof ApiError ? ICONS[error.code] : undefined}
      title={title}
      body={describeError()}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
