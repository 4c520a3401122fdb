import { useState } from "react";

import Dialog from "../../Components/Dialog/Dialog";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import TextField from "../../Components/TextField/TextField";
import { useGroupExit } from "../../Hooks/Groups/useGroupExit";
import { matchesGroupName } from "../../Utils/groupNames";
import { isGroupAdmin } from "../../Utils/permissions";
import useStyles from "./GroupSettingsStyles";

export default function ExitSection({ group, members }) {
  const styles = useStyles();
  const leaving = useGroupExit(group);
  const deletion = useGroupExit(group);
  const [typedName, setTypedName] = useState("");

  function handleDelete() {
    setTypedName("");
    deletion.confirmDelete();
  }

  return (
    <>
      <RowGroup style={styles.exitRows}>
        <SettingsRow
          icon="exit-to-app"
          label="Leave group"
          chevron={false}
          onPress={() => leaving.confirmLeave(members)}
        />
        {isGroupAdmin(group) && (
          <SettingsRow
            icon="trash-can-outline"
            label="Delete group"
            destructive
            onPress={handleDelete}
          />
        )}
      </RowGroup>
      <Dialog {...leaving.dialogProps} />
      <Dialog {...deletion.dialogProps} confirmDisabled={!matchesGroupName(typedName, group.name)}>
        {/* Uncontrolled: a dialog renders one frame after its owner, which would move the caret. */}
        <TextField
          label="Type the group’s name to confirm"
          placeholder={group.name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={setTypedName}
        />
      </Dialog>
    </>
  );
}
