import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CancelDraftButton } from '../../components/CancelDraftButton';
import { Dialog } from '../../components/Dialog';
import { Header } from '../../components/Header';
import { LocalErrorBanner } from '../../components/LocalErrorBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { findDuplicate } from '../../domain/benefits/selectors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useBenefits, useToday } from '../../hooks/useStoreValue';
import type { BenefitDetails } from '../../types/benefit.types';
import { DuplicateBanner } from './DuplicateBanner';
import { FormFields } from './FormFields';
import { type DraftOptions, useBenefitDraft } from './useBenefitDraft';
import { useRepeatTapGuard } from './useRepeatTapGuard';

interface Props extends DraftOptions {
  title: string;
  source?: ReactNode;
  batch?: { position: number; total: number; onSkip(): void };
  /** The benefit that initialValues come from. It is not a duplicate of itself. */
  originalId?: string;
  discardQuestion: string;
  onDiscard(): void;
  onSave(details: BenefitDetails): Promise<void>;
}

export function BenefitForm({
  title,
  source,
  batch,
  originalId,
  discardQuestion,
  onDiscard,
  onSave,
  ...draftOptions
}: Props) {
  const { t } = useTranslation();
  const { adapters, showSnackbar } = useServices();
  const { formatFullDate } = useFormatter();
  const today = useToday();
  const draft = useBenefitDraft(draftOptions);
  const { runAction, isPending, error } = useAsyncAction();
  const [isSaved, setIsSaved] = useState(false);
  const [expiredDetails, setExpiredDetails] = useState<BenefitDetails | null>(
    null,
  );
  const { isGuarded, extendGuard } = useRepeatTapGuard(
    draft.extraction !== undefined,
  );
  const hasMoreImports = batch !== undefined && batch.position < batch.total;
  const duplicate = findDuplicate(useBenefits(), draft.values.code, originalId);

  async function saveDetails(details: BenefitDetails) {
    setExpiredDetails(null);
    await onSave(details);
    setIsSaved(true);
    adapters.haptics.triggerLightImpact();
    if (!hasMoreImports) {
      showSnackbar({
        text: t(
          details.expiresOn < today
            ? 'confirm.savedToArchive'
            : 'confirm.saved',
        ),
      });
    }
  }

  const submitDraft = draft.form.handleSubmit(async details => {
    Keyboard.dismiss();
    if (details.expiresOn < today) {
      setExpiredDetails(details);
    } else {
      await saveDetails(details);
    }
  });

  const header = (
    <>
      <Header
        title={title}
        left={
          <CancelDraftButton
            question={discardQuestion}
            needsConfirmation={draft.isEdited || hasMoreImports}
            onDiscard={onDiscard}
          />
        }
        right={
          batch && (
            <TextButton
              label={t('confirm.skip')}
              isDisabled={isGuarded || isPending}
              onPress={batch.onSkip}
            />
          )
        }
      />
      {batch && (
        <View style={styles.progress}>
          <ProgressBar
            isThin
            label={title}
            fraction={batch.position / batch.total}
          />
        </View>
      )}
    </>
  );
  const footer = (
    <>
      <LocalErrorBanner title={t('confirm.saveFailed')} error={error} />
      <Button
        label={t(duplicate && !isSaved ? 'confirm.saveAnyway' : 'confirm.save')}
        isPending={isPending || isSaved}
        isInert={isGuarded}
        onPress={() => runAction(submitDraft)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} onTouchStart={extendGuard}>
      <FormFields draft={draft}>
        {source}
        {duplicate && !isSaved && <DuplicateBanner duplicate={duplicate} />}
      </FormFields>
      {expiredDetails && (
        <Dialog
          title={t('confirm.expiredTitle')}
          body={t('confirm.expiredBody', {
            date: formatFullDate(expiredDetails.expiresOn, 'day'),
          })}
          action={{
            label: t('confirm.saveToArchive'),
            onPress: () => runAction(() => saveDetails(expiredDetails)),
          }}
          cancelLabel={t('confirm.keepEditing')}
          onClose={() => setExpiredDetails(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: 8 },
});
