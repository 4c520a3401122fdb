import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import Header from "../../Components/Header/Header";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useToast } from "../../Components/Toast/Toast";
import { useDisplayNameForm } from "../../Hooks/useDisplayNameForm";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useMe } from "../../Hooks/useMe";
import DisplayNameField from "../DisplayNameField/DisplayNameField";
import useStyles from "./EditProfileStyles";
import PhotoEditor from "./PhotoEditor";

export default function EditProfile({ navigation }) {
  const styles = useStyles();
  const me = useMe();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const form = useDisplayNameForm();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasUnsavedChange, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!form.isSaved) return;
    showToast("Name updated");
    navigation.goBack();
  }, [form.isSaved, navigation, showToast]);

  return (
    <Screen
      header={<Header title="Edit profile" onBack={navigation.goBack} />}
      footer={
        <Button
          label={isOnline ? (form.hasUnsavedChange ? "Save name" : "Done") : "Needs a connection"}
          disabled={!isOnline}
          loading={form.isSubmitting}
          onPress={form.hasUnsavedChange ? form.submitForm : () => navigation.goBack()}
        />
      }
      contentStyle={styles.content}
    >
      <PhotoEditor me={me} isOnline={isOnline} />
      <DisplayNameField form={form} hint="Shown in all your groups, on past thanks too." />
      <RowGroup>
        <SettingsRow
          icon="email-outline"
          label={me.email}
          description="Only you can see your email"
        />
      </RowGroup>
      <Dialog
        visible={blockedAction !== null}
        icon="pencil-off-outline"
        title="Discard your new name?"
        message={`You’ll still be called ${me.displayName}.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
