import { useTranslation } from 'react-i18next';

import { describeLocalError } from '../libs/describeLocalError';
import { Banner } from './Banner';

interface Props {
  title?: string;
  /** Nothing is rendered for null. */
  error: unknown;
}

export function LocalErrorBanner({ title, error }: Props) {
  const { t } = useTranslation();
  return error === null ? null : (
    <Banner tone="error" title={title} body={describeLocalError(t, error)} />
  );
}
