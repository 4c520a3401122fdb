import { View } from "react-native";

import { formatAmount } from "../../Utils/amounts";
import { formatDaysLeft } from "../../Utils/dates";
import { LEFT_TO_RIGHT_MARK } from "../../Utils/text";
import AmountBadge from "../AmountBadge/AmountBadge";
import AppText from "../AppText/AppText";
import Avatar from "../Avatar/Avatar";
import Card from "../Card/Card";
import SpringPressable from "../SpringPressable/SpringPressable";
import RequestActions from "./RequestActions";
import useStyles from "./RequestCardStyles";

/** An open request. `onPress` opens its details; `actionProps` are those of RequestActions. */
export default function RequestCard({ request, onPress, style, ...actionProps }) {
  const styles = useStyles();
  const { amount, counterpart, counterpartName, groupName, isIncoming, reason } = request;
  const [prefix, suffix] = isIncoming ? ["", " asks for"] : ["You asked ", " for"];
  const timeLeft = formatDaysLeft(request.expiresAt);
  const headline = `${prefix}${counterpartName}${suffix} ${formatAmount(amount)}`;

  return (
    <Card style={[styles.card, style]}>
      <SpringPressable
        aria-label={[headline, reason, groupName, timeLeft].join(", ")}
        onPress={() => onPress(request)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <Avatar person={counterpart} />
          <View style={styles.texts}>
            <AppText align="left">
              {LEFT_TO_RIGHT_MARK}
              {prefix}
              <AppText weight="semibold">{counterpartName}</AppText>
              {suffix}
            </AppText>
            <View style={styles.details}>
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.groupName}
              >
                {`${groupName} ·`}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {timeLeft}
              </AppText>
            </View>
          </View>
          <AmountBadge amount={amount} />
        </View>
        <AppText variant="bodyLarge">{reason}</AppText>
      </SpringPressable>
      <RequestActions request={request} {...actionProps} />
    </Card>
  );
}
