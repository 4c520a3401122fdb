import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EmptyState from "../../Components/EmptyState/EmptyState";
import FeedFooter from "../../Components/FeedFooter/FeedFooter";
import GiftCard from "../../Components/GiftCard/GiftCard";
import QueryContent from "../../Components/QueryContent/QueryContent";
import SegmentedControl from "../../Components/SegmentedControl/SegmentedControl";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import VirtualList from "../../Components/VirtualList/VirtualList";
import { useFeed } from "../../Hooks/Feed/useFeed";
import { useGiftCardProps } from "../../Hooks/Feed/useGiftCardProps";
import useStyles from "./MemberStyles";
import MemberSummary from "./MemberSummary";

const DIRECTION_OPTIONS = [
  { value: "given", label: "Thanks given" },
  { value: "received", label: "Thanks received" },
];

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

  const emptyContent = feed.data ? (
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
    <VirtualList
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
      refreshing={profileQuery.isRefreshing}
      onRefresh={handleRefresh}
      contentContainerStyle={styles.list}
    />
  );
}
