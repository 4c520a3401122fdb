import { View } from "react-native";

import Chip from "../../Components/Chip/Chip";
import SearchField from "../../Components/SearchField/SearchField";
import { LIMITS } from "../../Utils/validation";
import useStyles from "./GroupFeedStyles";

const DIRECTION_OPTIONS = [
  { label: "Everyone", value: undefined },
  { label: "To me", value: "received" },
  { label: "From me", value: "given" },
];

export default function FeedFilters({
  filters: { direction, setDirection, searchInput, setSearchInput },
}) {
  const styles = useStyles();
  const isSearchOpen = searchInput !== null;

  return (
    <View style={styles.filters}>
      <View style={styles.filterRow}>
        <View role="radiogroup" aria-label="Show thanks" style={styles.directions}>
          {DIRECTION_OPTIONS.map(({ label, value }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={value === direction}
              onPress={() => setDirection(value)}
              pillStyle={styles.directionPill}
            />
          ))}
        </View>
        <Chip
          icon={isSearchOpen ? "magnify-close" : "magnify"}
          aria-label={isSearchOpen ? "Close search" : "Search"}
          accent={isSearchOpen}
          onPress={() => setSearchInput(isSearchOpen ? null : "")}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          label="Search thanks"
          placeholder="Words, names, #tags or G-…"
          value={searchInput}
          onChangeText={setSearchInput}
          maxLength={LIMITS.searchText.max}
          autoFocus={searchInput === ""}
          style={styles.searchField}
        />
      )}
    </View>
  );
}
