import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import { useInviteActions } from "../../Hooks/Invites/useInviteActions";
import { useMe } from "../../Hooks/Shared/useMe";
import { formatInviteName, formatInviterName, formatInviteStatus } from "../../Utils/invites";
import { canInvite } from "../../Utils/permissions";
import useStyles from "./GroupSettingsStyles";

export default function InviteRow({ group, invite }) {
  const styles = useStyles();
  const viewerId = useMe().id;
  const name = formatInviteName(invite, viewerId);
  const { resend, isResending, resendTime, confirmCancel, dialogProps } = useInviteActions(
    group,
    invite,
  );
  const canResend = canInvite(group);

  return (
    <View style={styles.inviteRow}>
      <View accessible style={styles.inviteTexts}>
        <AppText weight="medium" align="left">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatInviteStatus(invite)}
        </AppText>
        {invite.reusable && (
          <AppText variant="caption" color="textSecondary" align="left">
            From {formatInviterName(invite, viewerId)}
          </AppText>
        )}
        {canResend && resendTime && (
          <AppText variant="caption" color="textSecondary">
            You can resend at {resendTime}
          </AppText>
        )}
      </View>
      <View style={styles.inviteActions}>
        {canResend && (
          <Button
            label="Resend"
            aria-label={`Resend invite: ${name}`}
            variant="text"
            disabled={resendTime !== null || isResending}
            onPress={resend}
          />
        )}
        <Button
          label="Cancel"
          aria-label={`Cancel invite: ${name}`}
          variant="destructiveText"
          onPress={confirmCancel}
        />
      </View>
      <Dialog {...dialogProps} />
    </View>
  );
}
