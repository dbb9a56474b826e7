import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.types';
import { CodeForm } from './CodeForm';

export function EmailCodeScreen({ route }: RootScreenProps<'EmailCode'>) {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <CodeForm
      email={route.params.email}
      title={t('emailCode.title')}
      errorTitle={t('accountError.signInTitle')}
      onSubmit={session.signInWithEmailCode}
    />
  );
}
