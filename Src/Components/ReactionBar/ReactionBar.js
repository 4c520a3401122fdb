import { useState } from "react";
import { View } from "react-native";

import { formatNumber } from "../../Utils/amounts";
import { REACTION_EMOJIS } from "../../Utils/gifts";
import AppText from "../AppText/AppText";
import Chip from "../Chip/Chip";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./ReactionBarStyles";

function findReaction(gift, emoji) {
  return gift.reactions.find((reaction) => reaction.emoji === emoji);
}

export function ReactionPicker({ gift, onReact, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.picker, style]}>
      {REACTION_EMOJIS.map((emoji) => {
        const hasReacted = findReaction(gift, emoji)?.hasReacted ?? false;
        return (
          <SpringPressable
            key={emoji}
            role="checkbox"
            aria-label={`React with ${emoji}`}
            aria-checked={hasReacted}
            onPress={() => onReact(gift, emoji, !hasReacted)}
            style={[styles.option, hasReacted && styles.selectedOption]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
              {emoji}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

export default function ReactionBar({ gift, onReact, trailing }) {
  const styles = useStyles();
  // An id rather than a flag, because the feed recycles this component for other gifts.
  const [pickerGiftId, setPickerGiftId] = useState(null);
  const isPickerOpen = pickerGiftId === gift.id;
  const reactions = REACTION_EMOJIS.flatMap((emoji) => findReaction(gift, emoji) ?? []);

  function handlePick(...reactionArguments) {
    setPickerGiftId(null);
    onReact(...reactionArguments);
  }

  return (
    <View>
      <View style={styles.row}>
        {reactions.map(({ emoji, count, hasReacted }) => (
          <Chip
            key={emoji}
            label={`${emoji} ${formatNumber(count)}`}
            selected={hasReacted}
            onPress={() => onReact(gift, emoji, !hasReacted)}
            pillStyle={styles.pill}
          />
        ))}
        {reactions.length < REACTION_EMOJIS.length && (
          <Chip
            icon={isPickerOpen ? "close" : "emoticon-plus-outline"}
            aria-label="Add a reaction"
            aria-expanded={isPickerOpen}
            onPress={() => setPickerGiftId(isPickerOpen ? null : gift.id)}
            pillStyle={styles.pill}
          />
        )}
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {isPickerOpen && (
        <ReactionPicker gift={gift} onReact={handlePick} style={styles.inlinePicker} />
      )}
    </View>
  );
}
