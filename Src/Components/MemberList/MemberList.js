import { useContext, useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../Theme/theme";
import { getPersonId } from "../../Utils/names";
import { matchesSearchText } from "../../Utils/text";
import Divider from "../Divider/Divider";
import EmptyState from "../EmptyState/EmptyState";
import SearchField from "../SearchField/SearchField";
import IsInSheetContext from "../Sheet/IsInSheetContext";
import VirtualList from "../VirtualList/VirtualList";
import useStyles from "./MemberListStyles";

/** A search field over a virtualized list. It fills its parent, which must have a bounded height. */
export default function MemberList({ members, renderMember, header, ...listProps }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const matchingMembers = useMemo(
    () => members.filter((member) => matchesSearchText(member.displayName, searchText)),
    [members, searchText],
  );
  const isInSheet = useContext(IsInSheetContext);

  return (
    <View style={styles.container}>
      <SearchField
        label="Search members"
        value={searchText}
        onChangeText={setSearchText}
        style={[styles.search, isInSheet && styles.sheetSearch]}
      />
      <VirtualList
        data={matchingMembers}
        keyExtractor={getPersonId}
        renderItem={({ item }) => renderMember(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="account-search-outline"
            title="No one by that name"
            message="Check the spelling, or try a shorter search."
          />
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        {...listProps}
      />
    </View>
  );
}
