import Notice from "../../Components/Notice/Notice";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import useStyles from "./GroupFeedStyles";

export default function FeedFooter({ feed }) {
  const styles = useStyles();

  if (feed.isLoadingMore) return <SkeletonList count={1} style={styles.footer} />;
  if (!feed.isNextPageError) return null;
  return (
    <Notice
      message="Older thanks didn’t load."
      actionLabel="Retry"
      onAction={feed.retry}
      style={styles.footer}
    />
  );
}
