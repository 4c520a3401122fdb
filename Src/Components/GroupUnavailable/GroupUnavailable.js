import EmptyState from "../EmptyState/EmptyState";
import ErrorState from "../ErrorState/ErrorState";
import Header from "../Header/Header";
import Screen from "../Screen/Screen";
import SkeletonList from "../SkeletonList/SkeletonList";

/** The screen for a `useGroup` result that has no group. */
export default function GroupUnavailable({
  title,
  groupQuery: { isLoading, error, refetch },
  onBack,
}) {
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      {isLoading && <SkeletonList />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoading && !error && (
        <EmptyState
          icon="account-group-outline"
          title="This group isn’t available"
          message="It was deleted, or you’re no longer a member."
          actionLabel="Go back"
          onAction={onBack}
        />
      )}
    </Screen>
  );
}
