import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Badge from "../../Components/Badge/Badge";
import Card from "../../Components/Card/Card";
import FieldError from "../../Components/FieldError/FieldError";
import { formatAmount } from "../../Utils/amounts";
import { formatDaysLeft } from "../../Utils/dates";
import useStyles from "./GiveStyles";

export default function RequestSummary({ request, amountError }) {
  const styles = useStyles();
  const isOpen = request.state === "open";

  return (
    <Card style={[styles.requestCard, amountError && styles.invalidCard]}>
      <Avatar person={request.fromUser} size={64} />
      <AppText variant="bodyLarge" align="center">
        <AppText variant="subheading">{request.fromUser.displayName}</AppText> asks for
      </AppText>
      <AppText variant="display" color={amountError ? "error" : "primary"}>
        {formatAmount(request.amount)}
      </AppText>
      <Badge
        label={isOpen ? formatDaysLeft(request.expiresAt) : "No longer open"}
        tone={isOpen ? "gold" : "neutral"}
      />
      {amountError && <FieldError message={amountError} />}
    </Card>
  );
}
