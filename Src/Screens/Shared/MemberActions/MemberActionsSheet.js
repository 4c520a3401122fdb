import { View } from "react-native";

import Dialog from "../../../Components/Dialog/Dialog";
import SettingsRow from "../../../Components/SettingsRow/SettingsRow";
import Sheet from "../../../Components/Sheet/Sheet";
import { useMemberActions } from "../../../Hooks/Moderation/useMemberActions";
import { formatDistinctName } from "../../../Utils/names";

/** The menu of what the viewer can do about `member`, and the dialog that confirms each action. */
export default function MemberActionsSheet({ group, member, visible, onClose }) {
  const { listActions, dialogProps } = useMemberActions(group);

  return (
    <>
      <Sheet visible={visible} title={formatDistinctName(member)} onClose={onClose}>
        <View>
          {listActions(member).map(({ onPress, ...rowProps }) => (
            <SettingsRow
              key={rowProps.label}
              {...rowProps}
              chevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
      <Dialog {...dialogProps} />
    </>
  );
}
