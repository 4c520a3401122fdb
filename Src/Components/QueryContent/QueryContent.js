import { getErrorMessage } from "../../Utils/errors";
import EmptyState from "../EmptyState/EmptyState";
import ErrorState from "../ErrorState/ErrorState";
import Notice from "../Notice/Notice";
import OfflineBanner from "../OfflineBanner/OfflineBanner";
import SkeletonList from "../SkeletonList/SkeletonList";

const DEFAULT_SKELETON = <SkeletonList variant="row" count={5} />;

/**
 * Renders the loading, error and offline states of a `useScreenQuery` result, then
 * `children(data)` once there is data. A failed refetch keeps the data, under a notice.
 */
export default function QueryContent({
  query,
  skeleton = DEFAULT_SKELETON,
  noticeStyle,
  children,
}) {
  const { data, error, isOffline, cachedAt, retry } = query;

  if (data === undefined && isOffline) {
    return (
      <EmptyState
        compact
        icon="cloud-off-outline"
        title="Needs a connection"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (data === undefined) return error ? <ErrorState error={error} onRetry={retry} /> : skeleton;

  return (
    <>
      {isOffline && <OfflineBanner savedAt={cachedAt} style={noticeStyle} />}
      {error && !isOffline && (
        <Notice
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={() => retry()}
          style={noticeStyle}
        />
      )}
      {children?.(data)}
    </>
  );
}
