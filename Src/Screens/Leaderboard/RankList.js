import { useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../Components/AppText/AppText";
import CardSegment from "../../Components/CardSegment/CardSegment";
import QueryContent from "../../Components/QueryContent/QueryContent";
import VirtualList from "../../Components/VirtualList/VirtualList";
import { useTheme } from "../../Theme/theme";
import useStyles from "./LeaderboardStyles";
import RankRow from "./RankRow";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90, minimumViewTime: 0 };
const PINNED_ROW_CLEARANCE = 80;

/** The ranks below the podium. The viewer's row is pinned to the bottom while it is out of view. */
export default function RankList({ query, entries, topAmount, note, onPressEntry }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [isViewerRowVisible, setIsViewerRowVisible] = useState(true);
  const viewerEntry = entries.find(({ isViewer }) => isViewer);

  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    setIsViewerRowVisible(viewableItems.some(({ item }) => item.isViewer));
  }, []);

  const renderEntry = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === entries.length - 1} style={styles.cell}>
      <RankRow entry={item} topAmount={topAmount} onPress={onPressEntry} />
    </CardSegment>
  );

  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={({ userId }) => userId}
        renderItem={renderEntry}
        ListHeaderComponent={<QueryContent query={query} noticeStyle={styles.notice} />}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
            {note}
          </AppText>
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        contentContainerStyle={{
          padding: spacing.lg,
          paddingBottom: bottomInset + PINNED_ROW_CLEARANCE,
        }}
      />
      {viewerEntry && !isViewerRowVisible && (
        <View style={[styles.pinnedRow, { paddingBottom: bottomInset }]}>
          <RankRow entry={viewerEntry} topAmount={topAmount} onPress={onPressEntry} />
        </View>
      )}
    </>
  );
}
