import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Badge from "../../Components/Badge/Badge";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import MemberRow from "../../Components/MemberRow/MemberRow";
import { useMe } from "../../Hooks/Shared/useMe";
import { formatRelativeTime } from "../../Utils/dates";
import useStyles from "./ReportsStyles";

const TARGET_LABELS = { gift: "Gift", request: "Request", member: "Member" };

export function formatReportSummary({ targetType, createdAt }) {
  return `${TARGET_LABELS[targetType]} reported · ${formatRelativeTime(createdAt)}`;
}

export default function ReportCard({ report, actions }) {
  const styles = useStyles();
  const { reporter, reportedUser, reason, comment, targetType } = report;
  const isAboutViewer = useMe().id === reportedUser.id;

  return (
    <Card style={styles.card}>
      <MemberRow
        member={reportedUser}
        isViewer={isAboutViewer}
        description={formatReportSummary(report)}
        trailing={<Badge tone="error" label="Open" />}
      />
      {reason ? (
        <View style={styles.quote}>
          <AppText variant="bodyLarge">{reason}</AppText>
        </View>
      ) : null}
      <View accessible>
        <AppText variant="caption" color="textSecondary" align="left">
          Reported by {reporter.displayName}
        </AppText>
        {comment ? <AppText>{comment}</AppText> : null}
      </View>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="outline"
          size="medium"
          onPress={() => actions.confirmDismiss(report)}
          style={styles.action}
        />
        {targetType === "gift" && (
          <Button
            label="Hide reason"
            size="medium"
            onPress={() => actions.confirmHide(report)}
            style={styles.action}
          />
        )}
        {!isAboutViewer && (
          <Button
            label="Remove from group"
            variant="destructiveText"
            onPress={() => actions.confirmRemove(report)}
            style={styles.removeAction}
          />
        )}
      </View>
    </Card>
  );
}
