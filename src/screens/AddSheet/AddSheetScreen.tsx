import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { LocalErrorBanner } from '../../components/LocalErrorBanner';
import { Sheet } from '../../components/Sheet';
import { SheetOption } from '../../components/SheetOption';
import { MAX_BATCH_SIZE } from '../../domain/imports/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.types';

export function AddSheetScreen({ navigation }: RootScreenProps<'AddSheet'>) {
  const { t } = useTranslation();
  const { adapters, imports } = useServices();
  const { runAction, isPending, error } = useAsyncAction();
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  /** Confirm replaces this screen as soon as an import is queued. */
  function closeIfOpen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function pickScreenshots() {
    const result = await adapters.imagePicker.pickImages(MAX_BATCH_SIZE);
    setIsPhotoAccessDenied(result.status === 'denied');
    if (result.status === 'picked') {
      await imports.importItems(result.files);
      closeIfOpen();
    }
  }

  async function openSettings() {
    await adapters.systemSettings.openAppSettings();
    setIsPhotoAccessDenied(false);
  }

  return (
    <Sheet title={t('home.add')} onClose={closeIfOpen}>
      <LocalErrorBanner title={t('addSheet.pickerFailed')} error={error} />
      {isPhotoAccessDenied ? (
        <View style={styles.banner}>
          <Banner
            tone="notice"
            icon="image-lock-outline"
            title={t('addSheet.deniedTitle')}
            body={t('addSheet.deniedBody')}
            action={{
              label: t('common.openSettings'),
              onPress: () => runAction(openSettings),
            }}
          />
        </View>
      ) : (
        <SheetOption
          icon="image-outline"
          label={t('addSheet.pick')}
          hint={t('addSheet.pickHint')}
          isPending={isPending}
          onPress={() => runAction(pickScreenshots)}
        />
      )}
      <SheetOption
        icon="clipboard-text-outline"
        label={t('addSheet.paste')}
        hint={t('addSheet.pasteHint')}
        onPress={() => navigation.replace('PasteText')}
      />
      <SheetOption
        icon="pencil-outline"
        label={t('addSheet.manual')}
        hint={t('addSheet.manualHint')}
        onPress={() => navigation.replace('Confirm', { mode: 'manual' })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 4 },
});
