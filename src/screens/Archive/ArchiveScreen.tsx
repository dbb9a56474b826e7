import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BenefitList, type BenefitSection } from '../../components/BenefitList';
import { EmptyState } from '../../components/EmptyState';
import { NoSearchResults } from '../../components/NoSearchResults';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import {
  groupByMonth,
  selectArchivedBenefits,
} from '../../domain/benefits/selectors';
import { useFormatter } from '../../hooks/useFormatter';
import { useSearch } from '../../hooks/useSearch';
import { useBenefits } from '../../hooks/useStoreValue';
import { SCREEN_MARGIN } from '../../libs/theme/layout';
import type { Benefit } from '../../types/benefit.types';
import type { TabScreenProps } from '../../types/navigation.types';
import { ArchiveActions } from './ArchiveActions';
import { ArchivedBenefitRow } from './ArchivedBenefitRow';
import { StatusTabs } from './StatusTabs';

export function ArchiveScreen({
  navigation,
  route,
}: TabScreenProps<'Archive'>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const status = route.params?.status ?? 'used';
  const allBenefits = useBenefits();
  const archivedBenefits = useMemo(
    () => selectArchivedBenefits(allBenefits),
    [allBenefits],
  );
  const { query, setQuery, results } = useSearch(archivedBenefits);
  const [selectedBenefit, setSelectedBenefit] = useState<Benefit | null>(null);
  const matchingBenefits = results ?? archivedBenefits;

  const sections = useMemo(
    (): BenefitSection[] =>
      groupByMonth(
        matchingBenefits.filter(benefit => benefit.status === status),
      ).map(({ month, benefits }) => ({
        title: formatMonth(month),
        benefits,
      })),
    [formatMonth, matchingBenefits, status],
  );
  const renderRow = useCallback(
    (benefit: Benefit) => (
      <ArchivedBenefitRow
        benefit={benefit}
        onOpenActions={setSelectedBenefit}
      />
    ),
    [],
  );

  function renderContent() {
    if (sections.length > 0) {
      const footer = (
        <AppText
          size="footnote"
          color="textSecondary"
          align="center"
          style={styles.footer}
        >
          {t('archive.retention')}
        </AppText>
      );
      return (
        <BenefitList
          key={status}
          sections={sections}
          renderRow={renderRow}
          isAnimated={results === null}
          footer={footer}
        />
      );
    }
    return results ? (
      <NoSearchResults />
    ) : (
      <EmptyState
        icon="archive-outline"
        title={t('archive.emptyTitle')}
        body={t(`archive.${status}EmptyBody`)}
      />
    );
  }

  return (
    <Screen
      hasTabBar
      header={
        <SearchHeader
          title={t('tabs.Archive')}
          canSearch={archivedBenefits.length > 0}
          query={query}
          onChangeQuery={setQuery}
        />
      }
    >
      <StatusTabs
        benefits={matchingBenefits}
        selectedStatus={status}
        onSelect={nextStatus => navigation.setParams({ status: nextStatus })}
      />
      {renderContent()}
      {selectedBenefit && (
        <ArchiveActions
          benefit={selectedBenefit}
          onClose={() => setSelectedBenefit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
