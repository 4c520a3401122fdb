import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Card from "../../Components/Card/Card";
import ProgressBar from "../../Components/ProgressBar/ProgressBar";
import { formatPercentage } from "../../Utils/amounts";
import { formatCount } from "../../Utils/text";
import useStyles from "./RecapStyles";

export default function Participation({ recap: { giverCount, memberCount, periodDays } }) {
  const styles = useStyles();
  const share = giverCount / memberCount;

  return (
    <Card accessible style={styles.participation}>
      <View style={styles.participationRow}>
        <AppText variant="title" color="primary">
          {formatPercentage(share)}
        </AppText>
        <View style={styles.texts}>
          <AppText variant="label">gave thanks</AppText>
          <AppText variant="caption" color="textSecondary">
            {giverCount} of {formatCount(memberCount, "member")}, in the last {periodDays} days
          </AppText>
        </View>
      </View>
      <ProgressBar progress={share} />
    </Card>
  );
}
