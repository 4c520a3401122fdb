import { View } from "react-native";

import { formatAmount } from "../../Utils/amounts";
import AppText from "../AppText/AppText";
import Avatar from "../Avatar/Avatar";
import CardSegment from "../CardSegment/CardSegment";
import RequestStateBadge, { REQUEST_STATE_LABELS } from "../RequestStateBadge/RequestStateBadge";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./RequestRowStyles";

/** A resolved request. */
export default function RequestRow({ request, isFirst, isLast, onPress }) {
  const styles = useStyles();
  const { counterpart, counterpartName, reason, state } = request;
  const amount = formatAmount(request.amount);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SpringPressable
        aria-label={`${counterpartName}, ${amount}, ${REQUEST_STATE_LABELS[state]}, ${reason}`}
        onPress={() => onPress(request)}
        style={styles.row}
      >
        <Avatar person={counterpart} size={36} />
        <View style={styles.texts}>
          <View style={styles.title}>
            <AppText weight="medium" numberOfLines={1} style={styles.name}>
              {counterpartName}
            </AppText>
            <AppText weight="medium">{` · ${amount}`}</AppText>
          </View>
          <AppText variant="caption" color="textSecondary" align="left" numberOfLines={1}>
            {reason}
          </AppText>
        </View>
        <RequestStateBadge state={state} />
      </SpringPressable>
    </CardSegment>
  );
}
