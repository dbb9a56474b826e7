import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '../../components/BenefitList';
import { EmptyState } from '../../components/EmptyState';
import { NoSearchResults } from '../../components/NoSearchResults';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import {
  partitionByExpiry,
  selectActiveBenefits,
} from '../../domain/benefits/selectors';
import { useSearch } from '../../hooks/useSearch';
import { useBenefits, useToday } from '../../hooks/useStoreValue';
import type { Benefit } from '../../types/benefit.types';
import type { TabScreenProps } from '../../types/navigation.types';
import { ActiveBenefitRow } from './ActiveBenefitRow';
import { AddButton } from './AddButton';
import { FilterBar } from './FilterBar';
import { HomeBanners } from './HomeBanners';

function renderRow(benefit: Benefit) {
  return <ActiveBenefitRow benefit={benefit} />;
}

function SearchResults({ results }: { results: Benefit[] }) {
  const { t } = useTranslation();
  const sections = useMemo(
    () => [
      {
        title: t('search.results', { count: results.length }),
        benefits: results,
      },
    ],
    [results, t],
  );
  return results.length === 0 ? (
    <NoSearchResults />
  ) : (
    <BenefitList sections={sections} renderRow={renderRow} isAnimated={false} />
  );
}

function ActiveBenefits({ benefits }: { benefits: Benefit[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isFiltered, setIsFiltered] = useState(false);
  const { expiringSoon, expiringLater } = partitionByExpiry(benefits, today);

  const header = (
    <>
      <HomeBanners hasActiveBenefits />
      <FilterBar
        isFiltered={isFiltered}
        soonCount={expiringSoon.length}
        totalCount={benefits.length}
        onChange={setIsFiltered}
      />
    </>
  );
  if (isFiltered && expiringSoon.length === 0) {
    return (
      <>
        {header}
        <EmptyState
          icon="calendar-check-outline"
          title={t('home.filterEmptyTitle')}
          body={t('home.filterEmptyBody')}
          action={{
            variant: 'outline',
            label: t('home.showAll'),
            onPress: () => setIsFiltered(false),
          }}
        />
      </>
    );
  }
  const sections = [
    { title: t('home.soonSection'), benefits: expiringSoon },
    {
      title: t('home.laterSection'),
      benefits: isFiltered ? [] : expiringLater,
    },
  ];
  return (
    <BenefitList
      isAnimated
      sections={sections}
      renderRow={renderRow}
      header={header}
    />
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const allBenefits = useBenefits();
  const benefits = useMemo(
    () => selectActiveBenefits(allBenefits),
    [allBenefits],
  );
  const { query, setQuery, results } = useSearch(benefits);
  const hasBenefits = benefits.length > 0;
  const openAddSheet = () => navigation.navigate('AddSheet');

  function renderContent() {
    if (results !== null) {
      return <SearchResults results={results} />;
    }
    if (hasBenefits) {
      return <ActiveBenefits benefits={benefits} />;
    }
    return (
      <>
        <HomeBanners hasActiveBenefits={false} />
        <EmptyState
          title={t('home.emptyTitle')}
          body={t('home.emptyBody')}
          action={{ icon: 'plus', label: t('home.add'), onPress: openAddSheet }}
        />
      </>
    );
  }

  return (
    <Screen
      hasTabBar
      header={
        <SearchHeader
          title={t('home.title')}
          canSearch={hasBenefits}
          query={query}
          onChangeQuery={setQuery}
        />
      }
      floatingButton={
        hasBenefits && query === null && <AddButton onPress={openAddSheet} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
