import { useMemo, useState } from 'react';

import {
  createSearchIndex,
  searchBenefits,
} from '../domain/search/searchBenefits';
import type { Benefit } from '../types/benefit.types';

/** query and results are null while the search field is closed. An empty query matches everything. */
export function useSearch(benefits: Benefit[]) {
  const [query, setQuery] = useState<string | null>(null);
  const isOpen = query !== null;

  const index = useMemo(
    () => (isOpen ? createSearchIndex(benefits) : []),
    [benefits, isOpen],
  );
  const results = useMemo(
    () => (query === null ? null : searchBenefits(index, query)),
    [index, query],
  );

  return { query, setQuery, results };
}
