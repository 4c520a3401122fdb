import Notice from "../Notice/Notice";
import SkeletonList from "../SkeletonList/SkeletonList";

const DEFAULT_SKELETON = <SkeletonList variant="row" count={2} />;

/** QueryContent's counterpart for one section with no data yet; the rest of the screen stays usable. */
export default function SectionPlaceholder({
  query,
  subject,
  skeleton = DEFAULT_SKELETON,
  noticeStyle,
}) {
  if (query.isOffline) {
    return (
      <Notice
        tone="info"
        icon="cloud-off-outline"
        message={`${subject} will show when you’re back online.`}
        style={noticeStyle}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        message={`${subject} didn’t load.`}
        actionLabel="Retry"
        onAction={() => query.retry()}
        style={noticeStyle}
      />
    );
  }
  return skeleton;
}
