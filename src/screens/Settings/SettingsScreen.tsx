import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { TabScreenProps } from '../../types/navigation.types';
import { AccountRows } from './AccountRows';
import { ReminderSettings } from './ReminderSettings';

function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View>
      <AppText
        role="heading"
        size="title"
        font="semibold"
        style={styles.groupTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen
      hasTabBar
      header={<Header title={t('tabs.Settings')} left={<Logo width={30} />} />}
    >
      <ScrollBody gap={24}>
        <SettingsGroup title={t('detail.reminders')}>
          <ReminderSettings />
        </SettingsGroup>
        <SettingsGroup title={t('settings.privacy')}>
          <View style={styles.statement}>
            <Banner
              tone="neutral"
              icon="shield-check-outline"
              title={t('settings.privacyTitle')}
              body={t('settings.privacyBody')}
            />
          </View>
          <ListRow
            icon="cellphone-arrow-down"
            label={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.account')}>
          <AccountRows />
        </SettingsGroup>
        <AppText
          size="footnote"
          color="textSecondary"
          align="center"
        >{`${t('common.appName')} ${version}`}</AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginBottom: 4 },
  statement: { paddingVertical: 4 },
});
