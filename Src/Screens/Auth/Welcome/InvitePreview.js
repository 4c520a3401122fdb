import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Avatar from "../../../Components/Avatar/Avatar";
import Icon from "../../../Components/Icon/Icon";
import { getFirstName } from "../../../Utils/names";
import { formatCount, LEFT_TO_RIGHT_MARK } from "../../../Utils/text";
import useStyles from "./WelcomeStyles";

export default function InvitePreview({ invite: { isValid, inviter, groupName, memberCount } }) {
  const styles = useStyles();

  if (!isValid) {
    return (
      <View accessible style={styles.invite}>
        <Icon name="link-variant-off" size={28} color="onNavySecondary" />
        <View style={styles.inviteTexts}>
          <AppText variant="label" color="onNavy">
            Invite no longer valid
          </AppText>
          <AppText color="onNavySecondary">Ask for a new link. You can still sign in.</AppText>
        </View>
      </View>
    );
  }

  return (
    <View accessible style={styles.invite}>
      <Avatar person={inviter} size={44} ring ringColor="white" />
      <View style={styles.inviteTexts}>
        <AppText color="onNavy" align="left">
          {LEFT_TO_RIGHT_MARK}
          <AppText variant="label" color="onNavy">
            {getFirstName(inviter.displayName)}
          </AppText>{" "}
          invited you to
        </AppText>
        <AppText variant="subheading" color="onNavyGold" align="left">
          {groupName}
        </AppText>
        <AppText variant="caption" color="onNavySecondary">
          {formatCount(memberCount, "member")}
        </AppText>
      </View>
    </View>
  );
}
