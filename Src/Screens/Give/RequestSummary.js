import { View } from "react-native";

import AmountBadge from "../../Components/AmountBadge/AmountBadge";
import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Card from "../../Components/Card/Card";
import FieldError from "../../Components/FieldError/FieldError";
import { formatDaysLeft } from "../../Utils/dates";
import useStyles, { AVATAR_SIZE } from "./GiveStyles";

export default function RequestSummary({ request, amountError }) {
  const styles = useStyles();
  const isOpen = request.state === "open";

  return (
    <Card style={[styles.summaryCard, amountError && styles.invalidCard]}>
      <View style={styles.row}>
        <Avatar person={request.fromUser} size={AVATAR_SIZE} />
        <View style={styles.flexible}>
          <AppText variant="subheading" align="left">
            {request.fromUser.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isOpen ? `Asked you · ${formatDaysLeft(request.expiresAt)}` : "No longer open"}
          </AppText>
        </View>
        <AmountBadge amount={request.amount} />
      </View>
      {amountError && <FieldError message={amountError} />}
    </Card>
  );
}
