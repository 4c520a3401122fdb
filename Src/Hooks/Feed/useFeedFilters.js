import { useCallback, useState } from "react";

import { normalizeText } from "../../Utils/text";
import { useDebouncedValue } from "../Shared/useDebouncedValue";

const SEARCH_DELAY_MS = 250;

/** `searchInput` is null while the search field is closed. */
export function useFeedFilters(initialSearchText) {
  const [direction, setDirection] = useState(undefined);
  const [searchInput, setSearchInput] = useState(initialSearchText ?? null);
  const normalizedInput = normalizeText(searchInput ?? "");
  const debouncedInput = useDebouncedValue(normalizedInput, SEARCH_DELAY_MS);

  const clear = useCallback(() => {
    setDirection(undefined);
    setSearchInput(null);
  }, []);

  return {
    direction,
    setDirection,
    searchInput,
    setSearchInput,
    searchText: normalizedInput && debouncedInput,
    clear,
  };
}
