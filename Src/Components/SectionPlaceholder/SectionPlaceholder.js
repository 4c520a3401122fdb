import Notice from "../Notice/Notice";
import SkeletonList from "../SkeletonList/SkeletonList";

/** Stands in for one section's rows while `query` has no data, so that the others stay usable. */
export default function SectionPlaceholder({ query, subject }) {
  if (query.isOffline) {
    return <Notice tone="info" message={`${subject} will show when you’re back online.`} />;
  }
  if (query.error) {
    return (
      <Notice
        message={`${subject} didn’t load.`}
        actionLabel="Retry"
        onAction={() => query.retry()}
      />
    );
  }
  return <SkeletonList variant="row" count={2} />;
}
