import { useDeferredValue, useMemo, useState } from 'react';

import {
  createSearchIndex,
  searchBenefits,
} from '../domain/search/searchBenefits';
import type { Benefit } from '../types/benefit.types';

/** query is null while the search field is closed. */
export function useSearch(benefits: Benefit[]) {
  const [query, setQuery] = useState<string | null>(null);
  // The text field updates first; the list follows in an interruptible render.
  const appliedQuery = useDeferredValue(query);
  const isOpen = appliedQuery !== null;
  const searchText = appliedQuery?.trim() ?? '';

  const index = useMemo(
    () => (isOpen ? createSearchIndex(benefits) : []),
    [benefits, isOpen],
  );
  const results = useMemo(
    () => (searchText === '' ? null : searchBenefits(index, searchText)),
    [index, searchText],
  );

  return { query, setQuery, results };
}
