import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useReportedAction } from '../../hooks/useReportedAction';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountRows() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { runAction } = useReportedAction();
  const account = useStoreValue('session', state => state.account);
  const [openDialog, setOpenDialog] = useState<
    'signOut' | 'deleteAccount' | null
  >(null);
  const closeDialog = () => setOpenDialog(null);

  function signOut() {
    closeDialog();
    runAction(session.signOut);
  }

  if (account === null) {
    return null;
  }
  return (
    <>
      <ListRow
        icon={account.signInMethod === 'apple' ? 'apple' : 'email-outline'}
        label={account.email ?? t('settings.appleAccount')}
      />
      <ListRow
        icon="logout"
        label={t('settings.signOut')}
        onPress={() => setOpenDialog('signOut')}
      />
      <ListRow
        isDestructive
        icon="account-remove-outline"
        label={t('deleteAccount.action')}
        onPress={() => setOpenDialog('deleteAccount')}
      />
      {openDialog === 'signOut' && (
        <Dialog
          title={t('settings.signOutTitle')}
          body={t('settings.signOutBody')}
          action={{ label: t('settings.signOut'), onPress: signOut }}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog account={account} onClose={closeDialog} />
      )}
    </>
  );
}
