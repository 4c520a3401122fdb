import { ScrollView } from "react-native";

import EmptyState from "../../Components/EmptyState/EmptyState";
import ErrorState from "../../Components/ErrorState/ErrorState";
import PullToRefresh from "../../Components/PullToRefresh/PullToRefresh";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import useStyles from "./RequestsStyles";

const EMPTY_CONTENT = {
  incoming: {
    icon: "inbox-arrow-down-outline",
    title: "Nothing waiting for you",
    message: "When someone asks you for Nods, you can pay or decline here.",
  },
  outgoing: {
    icon: "inbox-arrow-up-outline",
    title: "You haven’t asked yet",
    message: "Did a good turn go unnoticed? Ask someone for a few Nods.",
  },
};

function PlaceholderContent({ inbox, direction, hasGroups, onNewRequest, onOpenGroups }) {
  if (inbox.isLoading) return <SkeletonList />;
  if (!inbox.requests) return <ErrorState error={inbox.error} onRetry={inbox.retry} />;

  return (
    <EmptyState
      {...EMPTY_CONTENT[direction]}
      actionLabel={hasGroups ? "Make a request" : "Start with a group"}
      onAction={hasGroups ? onNewRequest : onOpenGroups}
    />
  );
}

/** The loading, error and empty states of a list with no request to show. */
export default function RequestsPlaceholder(props) {
  const styles = useStyles();
  const { isRefreshing, refresh } = props.inbox;

  return (
    <ScrollView
      testID="request-list"
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={styles.placeholderContent}
    >
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}
