import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.types';
import { CodeForm } from './CodeForm';

/** Renews an expired session token and then deletes the account. */
export function DeletionCodeScreen({ route }: RootScreenProps<'DeletionCode'>) {
  const { t } = useTranslation();
  const { accountDeletion } = useServices();
  return (
    <CodeForm
      email={route.params.email}
      title={t('deleteAccount.codeTitle')}
      errorTitle={t('accountError.deleteTitle')}
      onSubmit={accountDeletion.deleteAccountWithEmailCode}
    />
  );
}
