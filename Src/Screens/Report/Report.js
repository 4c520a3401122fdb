import AppText from "../../Components/AppText/AppText";
import Dialog from "../../Components/Dialog/Dialog";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import Notice from "../../Components/Notice/Notice";
import SaveErrorNotice from "../../Components/SaveErrorNotice/SaveErrorNotice";
import Screen from "../../Components/Screen/Screen";
import TextField from "../../Components/TextField/TextField";
import { useReportForm } from "../../Hooks/Moderation/useReportForm";
import { useDiscardGuard } from "../../Hooks/Shared/useDiscardGuard";
import { formatLengthCounter } from "../../Utils/text";
import { LIMITS } from "../../Utils/validation";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import { withGroup } from "../Shared/withGroup";

function Report({ navigation, route, group }) {
  const form = useReportForm(route.params);
  const discardDialogProps = useDiscardGuard(form.text.trim() !== "" && !form.isSaved);
  const title = `Report this ${route.params.targetType}`;
  const header = <Header title={title} subtitle={group.name} onClose={navigation.goBack} />;

  if (form.isSaved) {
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
      <SaveErrorNotice error={form.error} onRetry={form.submit} />
      <OnlineButton label="Send report" loading={form.isSubmitting} onPress={form.submit} />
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
        counter={formatLengthCounter(form.text, LIMITS.comment.max)}
        value={form.text}
        onChangeText={form.changeText}
        error={form.validationMessage}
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
