import { useContext } from "react";
import { View } from "react-native";

import AppText from "../AppText/AppText";
import IsInSheetContext from "../Sheet/IsInSheetContext";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./SegmentedControlStyles";

export default function SegmentedControl({
  options,
  value,
  onChange,
  onNavy = false,
  label,
  style,
}) {
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  const [selectedColor, unselectedColor] = onNavy
    ? ["navy", "onNavy"]
    : ["primary", "textSecondary"];

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isInSheet && styles.sheetTrack, onNavy && styles.navyTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && (onNavy ? styles.selectedNavyThumb : styles.selectedThumb),
              ]}
            >
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? selectedColor : unselectedColor}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}
