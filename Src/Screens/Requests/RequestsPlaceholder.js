import { ScrollView } from "react-native";

import EmptyState from "../../Components/EmptyState/EmptyState";
import PullToRefresh from "../../Components/PullToRefresh/PullToRefresh";
import QueryContent from "../../Components/QueryContent/QueryContent";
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

/** The loading, error and empty states of a list with no request to show. */
export default function RequestsPlaceholder({
  inbox,
  direction,
  hasGroups,
  onNewRequest,
  onOpenGroups,
}) {
  const styles = useStyles();
  const { isRefreshing, refresh } = inbox;

  return (
    <ScrollView
      testID="request-list"
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={styles.placeholderContent}
    >
      <QueryContent query={inbox} skeleton={<SkeletonList />}>
        {() => (
          <EmptyState
            {...EMPTY_CONTENT[direction]}
            actionLabel={hasGroups ? "Make a request" : "Start with a group"}
            onAction={hasGroups ? onNewRequest : onOpenGroups}
          />
        )}
      </QueryContent>
    </ScrollView>
  );
}
