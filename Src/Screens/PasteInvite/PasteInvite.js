import { useState } from "react";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Header from "../../Components/Header/Header";
import Screen from "../../Components/Screen/Screen";
import TextField from "../../Components/TextField/TextField";
import { useAdapters } from "../../Hooks/Shared/useAdapters";
import { findInviteToken } from "../../Utils/links";
import useStyles from "./PasteInviteStyles";

export default function PasteInvite({ navigation }) {
  const styles = useStyles();
  const { clipboard } = useAdapters();
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);

  function handleChangeText(newText) {
    setText(newText);
    setErrorMessage(null);
  }

  async function handlePaste() {
    const clipboardText = await clipboard.readText();
    if (clipboardText) handleChangeText(clipboardText);
    else setErrorMessage("There’s nothing to paste. Copy the link first.");
  }

  function handleJoin() {
    const token = findInviteToken(text);
    if (token) navigation.replace("Invite", { token });
    else if (text.trim()) setErrorMessage("That isn’t a whole invite link. Copy it again.");
    else setErrorMessage("Paste the link you were sent.");
  }

  return (
    <Screen
      header={<Header title="Join a group" onBack={navigation.goBack} />}
      footer={<Button label="Join group" onPress={handleJoin} />}
      contentStyle={styles.content}
    >
      <AppText role="heading" variant="title">
        Got an invite?
      </AppText>
      <AppText color="textSecondary" style={styles.introduction}>
        Paste the link, or the whole message it came in.
      </AppText>
      <TextField
        label="Invite link"
        multiline
        placeholder="https://…/invite/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleJoin}
        error={errorMessage}
      />
      <Button
        label="Paste from clipboard"
        icon="content-paste"
        variant="outline"
        size="medium"
        onPress={handlePaste}
      />
      <Button
        label="Scan a QR code instead"
        variant="text"
        onPress={() => navigation.replace("Scan")}
      />
    </Screen>
  );
}
