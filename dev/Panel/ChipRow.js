import { StyleSheet, View } from "react-native";

import Chip from "../../Src/Components/Chip/Chip";
import SectionTitle from "../../Src/Components/SectionTitle/SectionTitle";

/** `labels` maps each value to its label. Without `selectedValue`, the chips are plain buttons. */
export default function ChipRow({ title, labels, selectedValue, onSelect }) {
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <View style={styles.chips}>
        {Object.entries(labels).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            selected={selectedValue && value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
