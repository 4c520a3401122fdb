import { getErrorMessage } from "../../Utils/errors";
import { useAnnouncement } from "../../Utils/useAnnouncement";
import AppText from "../AppText/AppText";
import Button from "../Button/Button";
import Card from "../Card/Card";
import IconDisc from "../IconDisc/IconDisc";
import useStyles from "./ErrorStateStyles";

const CONNECTION_ADVICE = "Check your connection and try again.";
const CONTENT_BY_CODE = {
  timeout: { icon: "timer-sand", title: "That took too long", message: CONNECTION_ADVICE },
  network_error: {
    icon: "cloud-off-outline",
    title: "Can’t reach Nods",
    message: CONNECTION_ADVICE,
  },
};

export default function ErrorState({ error, onRetry }) {
  const styles = useStyles();
  const { icon, title, message } = CONTENT_BY_CODE[error?.code] ?? {
    icon: "alert-circle-outline",
    title: "That didn’t load",
    message: getErrorMessage(error),
  };
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} />
      <AppText role="heading" variant="subheading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {onRetry && (
        <Button label="Retry" size="medium" onPress={() => onRetry()} style={styles.retryButton} />
      )}
    </Card>
  );
}
