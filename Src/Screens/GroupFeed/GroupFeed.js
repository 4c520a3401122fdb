import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import FeedFooter from "../../Components/FeedFooter/FeedFooter";
import GiftCard from "../../Components/GiftCard/GiftCard";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import VirtualList from "../../Components/VirtualList/VirtualList";
import { useGroupFeed } from "../../Hooks/Feed/useGroupFeed";
import { withGroup } from "../Shared/withGroup";
import FeedEmptyState from "./FeedEmptyState";
import FeedFilters from "./FeedFilters";
import FeedHeader, { ESTIMATED_BALANCES_HEIGHT } from "./FeedHeader";
import FeedHighlights from "./FeedHighlights";
import { GiveButton, NewThanksPill } from "./FloatingButtons";
import useStyles, { GIVE_BUTTON_CLEARANCE, HEADER_OVERLAP } from "./GroupFeedStyles";
import SlideIn from "./SlideIn";

const getGiftId = (gift) => gift.id;

function Feed({ group, initialSearchText, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { feed, filters, position, cardProps, titles, refresh } = useGroupFeed(
    group,
    initialSearchText,
  );
  const { listRef, visibleGifts, isScrolled, hasNewGifts, handleScroll, scrollToTop } = position;
  const [balancesHeight, setBalancesHeight] = useState(ESTIMATED_BALANCES_HEIGHT);
  const [openedAt] = useState(Date.now);
  const topInset = balancesHeight + HEADER_OVERLAP;
  const openScreen = (routeName) => navigation.navigate(routeName, { groupId: group.id });

  const hasFilters = feed.isFiltered || filters.searchInput !== null;

  const listHeader = (
    <View style={[styles.listHeader, { paddingTop: topInset }]}>
      {(hasFilters || (group.latestGift && !feed.isOffline)) && <FeedFilters filters={filters} />}
      {!hasFilters && !feed.isOffline && (
        <FeedHighlights
          titles={titles}
          viewerId={cardProps.viewerId}
          sharedFirstNames={group.sharedFirstNames}
          onOpenTitles={() => openScreen("WeeklyTitles")}
          onOpenRecap={() => openScreen("Recap")}
        />
      )}
      <View style={styles.status}>
        {/* The gap after this view adds a top margin only when a state is shown. */}
        <View />
        <QueryContent query={feed} skeleton={<SkeletonList />}>
          {(gifts) =>
            gifts.length === 0 && (
              <FeedEmptyState group={group} filters={filters} onGive={() => openScreen("Give")} />
            )
          }
        </QueryContent>
      </View>
    </View>
  );

  const renderGift = ({ item: gift, index }) => (
    <SlideIn animationKey={index === 0 && Date.parse(gift.createdAt) > openedAt ? gift.id : null}>
      <GiftCard gift={gift} {...cardProps} style={styles.card} />
    </SlideIn>
  );

  return (
    <Screen
      scroll={false}
      header={
        <FeedHeader
          group={group}
          isCollapsed={isScrolled}
          balancesHeight={balancesHeight}
          onBalancesHeightChange={setBalancesHeight}
          onBack={navigation.goBack}
          onOpenScreen={openScreen}
        />
      }
    >
      <VirtualList
        ref={listRef}
        testID="feed-list"
        data={visibleGifts}
        keyExtractor={getGiftId}
        renderItem={renderGift}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<FeedFooter feed={feed} />}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={1.5}
        onScroll={handleScroll}
        refreshing={feed.isRefreshing}
        onRefresh={refresh}
        progressViewOffset={topInset}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + GIVE_BUTTON_CLEARANCE },
        ]}
      />
      {hasNewGifts && <NewThanksPill onPress={scrollToTop} />}
      <GiveButton isOffline={feed.isOffline} onPress={() => openScreen("Give")} />
    </Screen>
  );
}

function GroupFeed({ group, navigation, route }) {
  const { searchText } = route.params;
  return (
    <Feed
      key={`${group.id} ${searchText}`}
      group={group}
      initialSearchText={searchText}
      navigation={navigation}
    />
  );
}

export default withGroup(GroupFeed);
