import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../Components/Button/Button";
import Icon from "../../Components/Icon/Icon";
import MemberList from "../../Components/MemberList/MemberList";
import MemberRow from "../../Components/MemberRow/MemberRow";
import Sheet from "../../Components/Sheet/Sheet";
import { useTheme } from "../../Theme/theme";
import useStyles from "./GiveStyles";

export default function RecipientSheet({ visible, title, picker, onToggle, onClose }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const selectedCount = picker.selected.length;

  function renderMember(member) {
    const isSelected = picker.selected.includes(member);
    return (
      <MemberRow
        member={member}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(member)}
        accessory={
          <Icon
            name={isSelected ? "check-circle" : "circle-outline"}
            size={24}
            color={isSelected ? "primary" : "textSecondary"}
          />
        }
      />
    );
  }

  return (
    <Sheet fullHeight visible={visible} title={title} onClose={onClose}>
      <MemberList members={picker.members} renderMember={renderMember} />
      {picker.allowsSeveral && (
        <View style={[styles.sheetFooter, { paddingBottom: insets.bottom + spacing.md }]}>
          <Button
            label={selectedCount > 0 ? `Done · ${selectedCount} selected` : "Done"}
            onPress={onClose}
          />
        </View>
      )}
    </Sheet>
  );
}
