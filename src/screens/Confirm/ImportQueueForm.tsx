import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { extractImportFields } from '../../domain/imports/pendingImport';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useReportedAction } from '../../hooks/useReportedAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { returnToHome } from '../../libs/navigationActions';
import type { PendingImport } from '../../types/import.types';
import { BenefitForm } from './BenefitForm';
import { RecognitionNotice } from './RecognitionNotice';
import { SourcePreview } from './SourcePreview';

/** Confirms the first import of a non-empty queue. */
function ImportForm({ queue }: { queue: PendingImport[] }) {
  const { t } = useTranslation();
  const { benefits, imports } = useServices();
  const { runAction } = useReportedAction();
  const [pendingImport] = queue;
  const { position, receivedOn, sourceText, barcodes } = pendingImport;
  const total = queue[queue.length - 1].position;
  const extraction = useMemo(
    () => extractImportFields({ sourceText, barcodes }, receivedOn),
    [sourceText, barcodes, receivedOn],
  );

  const discardImports = (discarded: PendingImport[]) =>
    runAction(() => imports.discardImports(discarded));

  return (
    <BenefitForm
      title={
        total > 1
          ? t('confirm.batchPosition', { position, total })
          : t('confirm.title')
      }
      batch={
        total > 1
          ? { position, total, onSkip: () => discardImports([pendingImport]) }
          : undefined
      }
      extraction={extraction}
      source={
        <>
          <SourcePreview source={pendingImport} extraction={extraction} />
          <RecognitionNotice
            pendingImport={pendingImport}
            extraction={extraction}
          />
        </>
      }
      discardQuestion={t('confirm.discardTitle', { count: queue.length })}
      onDiscard={() => discardImports(queue)}
      onSave={details => benefits.saveBenefit(details, pendingImport)}
    />
  );
}

export function ImportQueueForm() {
  const navigation = useRootNavigation();
  const currentQueue = useStoreValue('imports', state => state.queue);
  const isEmpty = currentQueue.length === 0;
  const queue = useLastDefined(isEmpty ? undefined : currentQueue);

  useFocusEffect(
    useCallback(() => {
      if (isEmpty) {
        returnToHome(navigation);
      }
    }, [isEmpty, navigation]),
  );

  return queue ? <ImportForm key={queue[0].id} queue={queue} /> : null;
}
