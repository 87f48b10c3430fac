import { useEffect, useMemo, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '../../constants/timing';
import { searchElements } from '../../utils/search/searchElements';
import { useTranslation } from './useTranslation';

/** Returns the matching elements. A query applies once typing stops; clearing it applies at once. */
export function useElementSearch({ query, categories, blocks }) {
  const { language } = useTranslation();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const delayMs = query === '' ? 0 : SEARCH_DEBOUNCE_MS;
    const timer = setTimeout(() => setDebouncedQuery(query), delayMs);
    return () => clearTimeout(timer);
  }, [query]);

  return useMemo(
    () => searchElements({ query: debouncedQuery, language, categories, blocks }),
    [debouncedQuery, language, categories, blocks],
  );
}
