import { useState } from "react";
import { ScrollView, View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Chip from "../../Components/Chip/Chip";
import TextField from "../../Components/TextField/TextField";
import { appendTag, containsTag } from "../../Utils/tags";
import { countCodePoints, formatLengthCounter, normalizeText } from "../../Utils/text";
import { LIMITS } from "../../Utils/validation";
import useStyles from "./GiveStyles";

export default function ReasonField({ form: { mode, reason, reasonError, setReason, tags } }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const unusedTags = tags.filter((tag) => !containsTag(reason, tag));
  const length = countCodePoints(normalizeText(reason));
  const isIncomplete = length === 0 || (isFocused && length < LIMITS.reason.min);

  return (
    <View style={styles.stack}>
      <AppText role="heading" variant="subheading">
        What for?
      </AppText>
      <TextField
        label="What for?"
        hideLabel
        multiline
        placeholder={
          mode === "request"
            ? "Took the bins out in the rain"
            : "Say what they did, and why it mattered"
        }
        value={reason}
        onChangeText={setReason}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={isIncomplete ? undefined : reasonError}
        counter={formatLengthCounter(reason, LIMITS.reason.max)}
      />
      {unusedTags.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.edgeToEdge}
          contentContainerStyle={styles.tags}
        >
          {unusedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Add ${tag}`}
              onPress={() => setReason(appendTag(reason, tag))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
