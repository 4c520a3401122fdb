import { useEffect } from "react";

import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import Header from "../../Components/Header/Header";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useToast } from "../../Components/Toast/Toast";
import { useDisplayNameForm } from "../../Hooks/Account/useDisplayNameForm";
import { useDiscardGuard } from "../../Hooks/Shared/useDiscardGuard";
import { useMe } from "../../Hooks/Shared/useMe";
import DisplayNameField from "../Shared/DisplayNameField/DisplayNameField";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./EditProfileStyles";
import PhotoEditor from "./PhotoEditor";

export default function EditProfile({ navigation }) {
  const styles = useStyles();
  const me = useMe();

  const { showToast } = useToast();
  const form = useDisplayNameForm();
  const discardDialogProps = useDiscardGuard(form.hasUnsavedChange);

  useEffect(() => {
    if (!form.isSaved) return;
    showToast("Name updated");
    navigation.goBack();
  }, [form.isSaved, navigation, showToast]);

  return (
    <Screen
      header={<Header title="Edit profile" onBack={navigation.goBack} />}
      footer={
        form.hasUnsavedChange ? (
          <OnlineButton label="Save name" loading={form.isSubmitting} onPress={form.submit} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
      contentStyle={styles.content}
    >
      <PhotoEditor me={me} />
      <DisplayNameField form={form} hint="Shown in all your groups, on past thanks too." />
      <RowGroup>
        <SettingsRow
          icon="email-outline"
          label={me.email}
          description="Only you can see your email"
        />
      </RowGroup>
      <Dialog
        {...discardDialogProps}
        title="Discard your new name?"
        message={`You’ll still be called ${me.displayName}.`}
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
