import { useTheme } from "../../Theme/theme";
import Notice from "../Notice/Notice";
import SkeletonList from "../SkeletonList/SkeletonList";

export default function FeedFooter({ feed }) {
  const style = { marginTop: useTheme().spacing.md };

  if (feed.isLoadingMore) return <SkeletonList count={1} style={style} />;
  if (!feed.isNextPageError) return null;
  return (
    <Notice
      message="Older thanks didn’t load."
      actionLabel="Retry"
      onAction={feed.retry}
      style={style}
    />
  );
}
