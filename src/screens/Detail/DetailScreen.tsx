import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteBenefitCard } from '../../components/DeleteBenefitCard';
import { BackButton, Header, HeaderIcons } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { getBarcodePayload } from '../../domain/benefits/barcode';
import { useBenefitOrClose } from '../../hooks/useBenefitOrClose';
import type { RootScreenProps } from '../../types/navigation.types';
import { ArchiveNotices } from './ArchiveNotices';
import { BalanceSection } from './balance/BalanceSection';
import { StartBalanceRow } from './balance/StartBalanceRow';
import { ImageRow } from './ImageRow';
import { PrimaryAction } from './PrimaryAction';
import { ReminderSection } from './ReminderSection';
import { TextSection } from './TextSection';
import { Ticket } from './Ticket';

export function DetailScreen({ navigation, route }: RootScreenProps<'Detail'>) {
  const { t } = useTranslation();
  const { benefitId } = route.params;
  const benefit = useBenefitOrClose(benefitId);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!benefit) {
    return null;
  }
  const isActive = benefit.status === 'active';
  const barcodePayload = getBarcodePayload(benefit);
  const closeDialog = () => setIsDeleting(false);

  const actions = (
    <HeaderIcons>
      {isActive && (
        <IconButton
          icon="pencil-outline"
          label={t('detail.edit')}
          onPress={() =>
            navigation.navigate('Confirm', { mode: 'edit', benefitId })
          }
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </HeaderIcons>
  );

  return (
    <Screen
      header={<Header left={<BackButton />} right={actions} />}
      footer={<PrimaryAction benefit={benefit} />}
    >
      <ScrollBody>
        <Ticket benefit={benefit} barcodePayload={barcodePayload} />
        {benefit.balance && (
          <BalanceSection benefit={benefit} balance={benefit.balance} />
        )}
        <ArchiveNotices benefit={benefit} />
        {benefit.imagePath && barcodePayload && (
          <ImageRow imagePath={benefit.imagePath} />
        )}
        {benefit.note && (
          <TextSection
            title={t('confirm.field.note')}
            text={benefit.note}
            color="text"
          />
        )}
        {isActive && <ReminderSection benefitId={benefitId} />}
        {isActive && !benefit.balance && <StartBalanceRow benefit={benefit} />}
        {benefit.sourceText && (
          <TextSection
            title={t('detail.sourceText')}
            text={benefit.sourceText}
            color="textSecondary"
          />
        )}
      </ScrollBody>
      {isDeleting && (
        <Overlay label={t('detail.deleteTitle')} onClose={closeDialog}>
          <DeleteBenefitCard benefit={benefit} onClose={closeDialog} />
        </Overlay>
      )}
    </Screen>
  );
}
