import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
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
import useStyles from "./MemberListStyles";

const POSITION_OPTIONS = { disabled: true };

function SheetFlashList(listProps) {
  return <FlashList renderScrollComponent={useBottomSheetScrollableCreator()} {...listProps} />;
}

/** A search field over a virtualized list. It fills its parent, which must have a bounded height. */
export default function MemberList({ members, renderMember, header, style, ...listProps }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const matchingMembers = useMemo(
    () => members.filter((member) => matchesSearchText(member.displayName, searchText)),
    [members, searchText],
  );
  const isInSheet = useContext(IsInSheetContext);
  const List = isInSheet ? SheetFlashList : FlashList;

  return (
    <View style={[styles.container, style]}>
      <SearchField
        label="Search members"
        value={searchText}
        onChangeText={setSearchText}
        style={[styles.search, isInSheet && styles.sheetSearch]}
      />
      <List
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
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        {...listProps}
      />
    </View>
  );
}
