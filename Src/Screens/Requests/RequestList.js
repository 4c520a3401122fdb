import QueryContent from "../../Components/QueryContent/QueryContent";
import RequestCard from "../../Components/RequestCard/RequestCard";
import RequestRow from "../../Components/RequestRow/RequestRow";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import VirtualList from "../../Components/VirtualList/VirtualList";
import useStyles from "./RequestsStyles";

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
  const { data: requests, isLoadingMore, isRefreshing, loadMore, refresh } = inbox;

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
    <VirtualList
      testID="request-list"
      data={createListItems(requests)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={loadMore}
      refreshing={isRefreshing}
      onRefresh={refresh}
      ListHeaderComponent={<QueryContent query={inbox} noticeStyle={styles.listItem} />}
      ListFooterComponent={isLoadingMore ? <SkeletonList count={1} variant="row" /> : null}
      ListFooterComponentStyle={styles.listFooter}
      contentContainerStyle={styles.listContent}
    />
  );
}
