import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import Notice from "../../Components/Notice/Notice";
import SaveErrorNotice from "../../Components/SaveErrorNotice/SaveErrorNotice";
import Screen from "../../Components/Screen/Screen";
import TextField from "../../Components/TextField/TextField";
import { useDiscardGuard } from "../../Hooks/Shared/useDiscardGuard";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import { useReportForm } from "../../Hooks/Moderation/useReportForm";
import { formatLengthCounter } from "../../Utils/text";
import { LIMITS } from "../../Utils/validation";
import { withGroup } from "../Shared/withGroup";

function Report({ navigation, route, group }) {
  const isOnline = useIsOnline();
  const { form, error, isSent } = useReportForm(route.params);
  const discardDialogProps = useDiscardGuard(form.values.comment.trim() !== "" && !isSent);
  const title = `Report this ${route.params.targetType}`;
  const header = <Header title={title} subtitle={group.name} onClose={navigation.goBack} />;

  if (isSent) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield-check-outline"
          title="Thanks for telling us"
          message="The admins and the Nods team have your report. You can also block someone from their page."
          actionLabel="Done"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <SaveErrorNotice error={error} onRetry={form.submitForm} />
      <Button
        label={isOnline ? "Send report" : "Needs a connection"}
        disabled={!isOnline}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText role="heading" variant="heading">
        Something not right?
      </AppText>
      <AppText color="textSecondary">
        Tell us about bullying, harassment, spam or anything else that doesn’t belong in this group.
      </AppText>
      <TextField
        label="What happened?"
        optional
        multiline
        placeholder="A sentence or two helps the admins"
        counter={formatLengthCounter(form.values.comment, LIMITS.comment.max)}
        value={form.values.comment}
        onChangeText={form.handleChange("comment")}
        error={form.errors.comment}
      />
      <Notice
        tone="info"
        icon="shield-account-outline"
        message={`Your report and your name go to the admins of ${group.name} and to the Nods team. Other members don’t see it.`}
      />
      <Dialog {...discardDialogProps} />
    </Screen>
  );
}

export default withGroup(Report);
