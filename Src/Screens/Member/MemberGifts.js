import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EmptyState from "../../Components/EmptyState/EmptyState";
import GiftCard from "../../Components/GiftCard/GiftCard";
import PullToRefresh from "../../Components/PullToRefresh/PullToRefresh";
import QueryContent from "../../Components/QueryContent/QueryContent";
import SegmentedControl from "../../Components/SegmentedControl/SegmentedControl";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useFeed } from "../../Hooks/Feed/useFeed";
import { useGiftCardProps } from "../../Hooks/Feed/useGiftCardProps";
import FeedFooter from "../../Components/FeedFooter/FeedFooter";
import useStyles from "./MemberStyles";
import MemberSummary from "./MemberSummary";

const DIRECTION_OPTIONS = [
  { value: "given", label: "Thanks given" },
  { value: "received", label: "Thanks received" },
];

const POSITION_OPTIONS = { disabled: true };

/** The member's summary, scrolling with the thanks that they gave or received. */
export default function MemberGifts({ group, profileQuery }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const member = profileQuery.data;
  const [direction, setDirection] = useState("given");
  const feed = useFeed({ groupId: group.id, userId: member.userId, direction });
  const cardProps = useGiftCardProps(group.id);

  function handleRefresh() {
    profileQuery.refresh();
    feed.refresh();
  }

  const header = (
    <View style={styles.listHeader}>
      <QueryContent query={profileQuery}>{() => <MemberSummary member={member} />}</QueryContent>
      <SegmentedControl
        label="Which thanks"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
      />
    </View>
  );

  const emptyContent = feed.hasData ? (
    <EmptyState
      compact
      icon="gift-outline"
      title={`No thanks ${direction} yet`}
      message="They’ll show here as they happen."
    />
  ) : (
    <QueryContent query={feed} skeleton={<SkeletonList count={2} />} />
  );

  return (
    <FlashList
      data={feed.gifts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GiftCard gift={item} {...cardProps} style={styles.giftCard} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={
        <View style={{ paddingBottom: insets.bottom }}>
          <FeedFooter feed={feed} />
        </View>
      }
      onEndReached={feed.loadMore}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      refreshControl={
        <PullToRefresh refreshing={profileQuery.isRefreshing} onRefresh={handleRefresh} />
      }
      contentContainerStyle={styles.list}
    />
  );
}
