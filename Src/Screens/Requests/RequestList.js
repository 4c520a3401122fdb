import { FlashList } from "@shopify/flash-list";

import Notice from "../../Components/Notice/Notice";
import PullToRefresh from "../../Components/PullToRefresh/PullToRefresh";
import RequestCard from "../../Components/RequestCard/RequestCard";
import RequestRow from "../../Components/RequestRow/RequestRow";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { getErrorMessage } from "../../Utils/errors";
import useStyles from "./RequestsStyles";

// A new request belongs at the top, in view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function createListItems(requests) {
  const openRequests = requests.filter(({ state }) => state === "open");
  const resolvedRequests = requests.filter(({ state }) => state !== "open");
  return [
    ...openRequests.map((request) => ({ type: "open", key: request.id, request })),
    ...(resolvedRequests.length > 0 ? [{ type: "heading", key: "heading" }] : []),
    ...resolvedRequests.map((request, index) => ({
      type: "resolved",
      key: request.id,
      request,
      isFirst: index === 0,
      isLast: index === resolvedRequests.length - 1,
    })),
  ];
}

export default function RequestList({ inbox, getActionProps, onSelect }) {
  const styles = useStyles();
  const { error, isLoadingMore, isOffline, isRefreshing, loadMore, refresh, requests } = inbox;

  function renderItem({ item: { type, request, isFirst, isLast } }) {
    if (type === "heading") return <SectionTitle title="Earlier" style={styles.sectionTitle} />;
    if (type === "resolved") {
      return <RequestRow request={request} isFirst={isFirst} isLast={isLast} onPress={onSelect} />;
    }
    return (
      <RequestCard
        request={request}
        onPress={onSelect}
        style={styles.listItem}
        {...getActionProps(request)}
      />
    );
  }

  return (
    <>
      {error && !isOffline && (
        <Notice
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={refresh}
          style={styles.notice}
        />
      )}
      <FlashList
        testID="request-list"
        data={createListItems(requests)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onEndReached={loadMore}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        ListFooterComponent={isLoadingMore ? <SkeletonList count={1} variant="row" /> : null}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}
