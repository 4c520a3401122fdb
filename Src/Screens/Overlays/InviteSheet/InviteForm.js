import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import Notice from "../../../Components/Notice/Notice";
import QrCode from "../../../Components/QrCode/QrCode";
import SaveErrorNotice from "../../../Components/SaveErrorNotice/SaveErrorNotice";
import SegmentedControl from "../../../Components/SegmentedControl/SegmentedControl";
import TextField from "../../../Components/TextField/TextField";
import { useInviteForm } from "../../../Hooks/Invites/useInviteForm";
import { useIsOnline } from "../../../Hooks/Shared/useIsOnline";
import OnlineButton from "../../Shared/OnlineButton/OnlineButton";
import useStyles from "./InviteSheetStyles";

const MAX_MEMBER_COUNT = 500;
const AUDIENCE_OPTIONS = [
  { value: false, label: "One person" },
  { value: true, label: "Link for everyone" },
];

export default function InviteForm({ group, onClose }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const form = useInviteForm(group, onClose);
  const validityText = form.isReusable
    ? "Anyone with the link can join, for 14 days."
    : "The link works once, for 14 days.";

  if (form.qrCodeUrl) {
    return (
      <>
        <QrCode value={form.qrCodeUrl} label={`QR code to join ${group.name}`} size={208} />
        <View>
          <AppText variant="subheading" align="center">
            Scan with a phone’s camera to join
          </AppText>
          <AppText color="textSecondary" align="center">
            {validityText}
          </AppText>
        </View>
        <Button label="Done" onPress={onClose} />
      </>
    );
  }

  const getChannelProps = (channel) => ({
    loading: form.sendingChannel === channel,
    disabled: !isOnline || ![null, channel].includes(form.sendingChannel),
    onPress: () => form.sendInvite(channel),
  });

  return (
    <>
      {group.memberCount >= MAX_MEMBER_COUNT && (
        <Notice
          tone="gold"
          message="This group is full. A link will work only once someone leaves."
        />
      )}
      <SegmentedControl
        label="Who the link is for"
        options={AUDIENCE_OPTIONS}
        value={form.isReusable}
        onChange={form.setIsReusable}
      />
      {form.isReusable ? (
        <Notice
          tone="info"
          icon="account-group-outline"
          message="One link for a team chat or a noticeboard. You can cancel it in Group settings."
        />
      ) : (
        <TextField
          label="Their email"
          optional
          icon="email-outline"
          placeholder="To remember who it’s for"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          value={form.email}
          onChangeText={form.setEmail}
          error={form.emailError}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {validityText}
      </AppText>
      {isOnline && <SaveErrorNotice error={form.error} onRetry={form.retry} />}
      <OnlineButton
        label="Share invite link"
        icon="share-variant-outline"
        {...getChannelProps("share")}
      />
      <View style={styles.buttonRow}>
        <Button
          label="Copy link"
          variant="outline"
          size="medium"
          style={styles.pairedButton}
          {...getChannelProps("copy")}
        />
        <Button
          label="Show QR code"
          variant="outline"
          size="medium"
          style={styles.pairedButton}
          {...getChannelProps("qrCode")}
        />
      </View>
    </>
  );
}
