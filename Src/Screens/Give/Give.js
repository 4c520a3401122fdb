import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import GroupUnavailable from "../../Components/GroupUnavailable/GroupUnavailable";
import Header from "../../Components/Header/Header";
import Notice from "../../Components/Notice/Notice";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SegmentedControl from "../../Components/SegmentedControl/SegmentedControl";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useGiveContext } from "../../Hooks/Give/useGiveContext";
import { useGiveForm } from "../../Hooks/Give/useGiveForm";
import { formatAmount } from "../../Utils/amounts";
import { getErrorMessage, isUnanswered } from "../../Utils/errors";
import AmountPicker from "./AmountPicker";
import useStyles from "./GiveStyles";
import ReasonField from "./ReasonField";
import RecipientPicker from "./RecipientPicker";
import RequestSummary from "./RequestSummary";
import UnconfirmedGift from "./UnconfirmedGift";

const TITLES = { gift: "Give", request: "Request", pay: "Pay request" };
const MODE_OPTIONS = [
  { value: "gift", label: "Give" },
  { value: "request", label: "Request" },
];

function GivingBalance({ group }) {
  const styles = useStyles();
  const amountText = formatAmount(group.givingBalance);
  return (
    <View accessible role="group" aria-label={`To give ${amountText}`} style={styles.headerBalance}>
      <AppText variant="caption" color="onNavySecondary" maxFontSizeMultiplier={1.4}>
        To give
      </AppText>
      <AppText
        variant="heading"
        color="onNavyGold"
        maxFontSizeMultiplier={1.4}
        style={styles.headerAmount}
      >
        {amountText}
      </AppText>
    </View>
  );
}

function ConfirmFooter({ form }) {
  const isRequest = form.mode === "request";
  const canRetry = isRequest && isUnanswered(form.sendError) && !form.blocker;
  const consequence = isRequest
    ? "They can pay or decline within 7 days."
    : `Everyone in ${form.group.name} will see this. It can’t be undone.`;

  return (
    <>
      {form.sendError ? (
        <Notice
          message={getErrorMessage(form.sendError)}
          actionLabel={canRetry && "Retry"}
          onAction={form.submit}
        />
      ) : null}
      {(form.blocker || !form.sendError) && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
        >
          {form.blocker ?? consequence}
        </AppText>
      )}
      <Button
        variant={isRequest ? "primary" : "gold"}
        label={form.confirmLabel}
        disabled={Boolean(form.blocker)}
        loading={form.isSending}
        onPress={form.submit}
      />
    </>
  );
}

function GiveForm({ onClose, ...formOptions }) {
  const styles = useStyles();
  const form = useGiveForm(formOptions);
  const { group, mode, request, submission } = form;
  const header = (
    <Header
      title={TITLES[mode]}
      subtitle={group.name}
      onClose={onClose}
      actions={mode !== "request" && <GivingBalance group={group} />}
    />
  );

  if (submission.unconfirmedSubmission) {
    return <UnconfirmedGift onClose={onClose} submission={submission} isOnline={form.isOnline} />;
  }

  return (
    <Screen
      header={header}
      footer={<ConfirmFooter form={form} />}
      contentStyle={form.isSending && styles.sendingContent}
    >
      {request ? (
        <RequestSummary request={request} amountError={form.amountError} />
      ) : (
        <>
          <SegmentedControl
            label="Give or request"
            options={MODE_OPTIONS}
            value={mode}
            onChange={form.setMode}
          />
          <RecipientPicker
            group={group}
            picker={form.picker}
            title={mode === "request" ? "Who are you asking?" : "Who are you thanking?"}
          />
          <AmountPicker form={form} />
        </>
      )}
      <ReasonField form={form} />
      <Dialog {...form.discardDialogProps} />
    </Screen>
  );
}

export default function Give({ navigation, route }) {
  const { groupId, toUserId, mode, requestId } = route.params;
  const { groupQuery, requestQuery } = useGiveContext({ groupId, requestId });

  if (!groupQuery.group)
    return <GroupUnavailable title="Give" groupQuery={groupQuery} onBack={navigation.goBack} />;
  if (requestId && !requestQuery.data) {
    return (
      <Screen
        header={
          <Header title={TITLES.pay} subtitle={groupQuery.group.name} onClose={navigation.goBack} />
        }
      >
        <QueryContent query={requestQuery} skeleton={<SkeletonList count={2} />} />
      </Screen>
    );
  }
  return (
    <GiveForm
      key={[groupId, toUserId, mode, requestId].join()}
      group={groupQuery.group}
      request={requestQuery.data}
      toUserId={toUserId}
      initialMode={mode}
      onClose={navigation.goBack}
    />
  );
}
