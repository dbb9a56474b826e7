import { useTranslation } from 'react-i18next';

import { toDetailsInput } from '../../domain/benefits/detailsSchema';
import { useBenefitOrClose } from '../../hooks/useBenefitOrClose';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useStoreValue';
import { returnToHome } from '../../libs/navigationActions';
import type { RootScreenProps } from '../../types/navigation.types';
import { BenefitForm } from './BenefitForm';
import { ImportQueueForm } from './ImportQueueForm';
import { SourcePreview } from './SourcePreview';

function ManualEntryForm() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { benefits } = useServices();
  return (
    <BenefitForm
      title={t('confirm.manualTitle')}
      discardQuestion={t('confirm.discardTitle', { count: 1 })}
      onDiscard={() => navigation.pop()}
      onSave={async details => {
        await benefits.saveBenefit(details);
        returnToHome(navigation);
      }}
    />
  );
}

function SavedBenefitForm({
  mode,
  benefitId,
}: {
  mode: 'edit' | 'addAgain';
  benefitId: string;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { benefits } = useServices();
  const today = useToday();
  const benefit = useBenefitOrClose(benefitId);
  if (!benefit) {
    return null;
  }
  const needsNewDate = mode === 'addAgain' && benefit.expiresOn < today;

  return (
    <BenefitForm
      title={t(mode === 'edit' ? 'confirm.editTitle' : 'archive.addAgain')}
      initialValues={{
        ...toDetailsInput(benefit),
        expiresOn: needsNewDate ? '' : benefit.expiresOn,
      }}
      source={<SourcePreview source={benefit} />}
      discardQuestion={t('confirm.discardChangesTitle')}
      onDiscard={() => navigation.pop()}
      originalId={benefitId}
      onSave={async details => {
        if (mode === 'edit') {
          await benefits.editBenefit(benefitId, details);
          navigation.pop();
        } else {
          await benefits.saveBenefitCopy(benefitId, details);
          returnToHome(navigation);
        }
      }}
    />
  );
}

export function ConfirmScreen({
  route: { params },
}: RootScreenProps<'Confirm'>) {
  switch (params.mode) {
    case 'import':
      return <ImportQueueForm />;
    case 'manual':
      return <ManualEntryForm />;
    default:
      return <SavedBenefitForm {...params} />;
  }
}
