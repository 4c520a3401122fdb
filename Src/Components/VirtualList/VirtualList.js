import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { useContext } from "react";

import PullToRefresh from "../PullToRefresh/PullToRefresh";
import IsInSheetContext from "../Sheet/IsInSheetContext";

// FlashList's default would leave a row inserted at the top out of view.
const POSITION_OPTIONS = { disabled: true };

function SheetFlashList(listProps) {
  return <FlashList renderScrollComponent={useBottomSheetScrollableCreator()} {...listProps} />;
}

/** A FlashList with the app's keyboard behavior and pull to refresh. It also scrolls in a Sheet. */
export default function VirtualList({ onRefresh, refreshing, progressViewOffset, ...listProps }) {
  const List = useContext(IsInSheetContext) ? SheetFlashList : FlashList;

  return (
    <List
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        onRefresh && (
          <PullToRefresh
            refreshing={refreshing}
            onRefresh={onRefresh}
            progressViewOffset={progressViewOffset}
          />
        )
      }
      {...listProps}
    />
  );
}
