import { View } from "react-native";

import { formatCount } from "../../Utils/text";
import IconDisc from "../IconDisc/IconDisc";
import SettingsRow from "../SettingsRow/SettingsRow";
import Sheet from "../Sheet/Sheet";

/** `onSelect(group)` does not close the sheet; the caller sets `visible` to false. */
export default function GroupPickerSheet({
  visible,
  groups,
  title = "Which group?",
  onSelect,
  onClose,
}) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View>
        {groups.map((group) => (
          <SettingsRow
            key={group.id}
            leading={<IconDisc icon="account-group" size={40} />}
            label={group.name}
            description={formatCount(group.memberCount, "member")}
            onPress={() => onSelect(group)}
          />
        ))}
      </View>
    </Sheet>
  );
}
