import { View } from "react-native";

import AmountBadge from "../../Components/AmountBadge/AmountBadge";
import AppText from "../../Components/AppText/AppText";
import AvatarStack from "../../Components/AvatarStack/AvatarStack";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import Header from "../../Components/Header/Header";
import IconDisc from "../../Components/IconDisc/IconDisc";
import Notice from "../../Components/Notice/Notice";
import Screen from "../../Components/Screen/Screen";
import { useGroup } from "../../Hooks/Groups/useGroup";
import { getErrorMessage } from "../../Utils/errors";
import { describeRecipients } from "../../Utils/giveRules";
import useStyles from "./GiveStyles";

export default function UnconfirmedGift({ submission, isOnline, onClose }) {
  const styles = useStyles();
  const { unconfirmedSubmission, activity, error, retry, discard } = submission;
  const { groupId, recipients, amount, reason } = unconfirmedSubmission;
  const { group } = useGroup(groupId);

  const footer = (
    <>
      {!isOnline && <Notice tone="info" icon="cloud-off-outline" message="Needs a connection" />}
      {isOnline && error && <Notice message={getErrorMessage(error)} />}
      <Button
        variant="gold"
        label="Retry"
        loading={activity === "retry"}
        disabled={!isOnline || activity === "discard"}
        onPress={retry}
      />
      <Button
        variant="outline"
        label="Discard"
        loading={activity === "discard"}
        disabled={!isOnline || activity === "retry"}
        onPress={discard}
      />
    </>
  );

  return (
    <Screen
      header={<Header title="Give" subtitle={group?.name} onClose={onClose} />}
      footer={footer}
      centered
    >
      <IconDisc icon="timer-sand" size={88} tone="gold" style={styles.unconfirmedIcon} />
      <AppText role="heading" variant="heading" align="center">
        We couldn’t confirm this gift
      </AppText>
      <AppText color="textSecondary" align="center">
        It may already have gone through. Retrying is safe: it won’t be sent twice.
      </AppText>
      <Card style={styles.unconfirmedCard}>
        <View style={styles.row}>
          <AvatarStack people={recipients.slice(0, 2)} size={38} />
          <AppText variant="label" style={styles.flexible}>
            To {describeRecipients(recipients, group?.sharedFirstNames)}
          </AppText>
          <AmountBadge amount={amount} />
        </View>
        <AppText variant="bodyLarge">{reason}</AppText>
      </Card>
    </Screen>
  );
}
