import { TextInput, View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Card from "../../Components/Card/Card";
import Chip from "../../Components/Chip/Chip";
import FieldError from "../../Components/FieldError/FieldError";
import IconButton from "../../Components/IconButton/IconButton";
import { useAdapters } from "../../Hooks/Shared/useAdapters";
import { useColor } from "../../Theme/theme";
import { formatAmount } from "../../Utils/amounts";
import { LIMITS } from "../../Utils/validation";
import useStyles from "./GiveStyles";

const PRESET_AMOUNTS = [5, 10, 25, 50];
const MAX_DIGIT_COUNT = 3;
const MAX_DIGIT_WIDTH = 34;
const INPUT_MARGIN = 28;

/** An invisible copy of the text centres the amount; the input lies over it, right-aligned. */
function AmountInput({ amount, onChange, color }) {
  const styles = useStyles();
  const text = amount === null ? "" : String(amount);

  function handleChangeText(newText) {
    if (/^\d*$/.test(newText)) onChange(newText === "" ? null : Number(newText));
  }

  return (
    <View style={styles.amount}>
      <View>
        <AppText aria-hidden variant="display" allowFontScaling={false} style={styles.amountSizer}>
          {text || "0"}
        </AppText>
        <TextInput
          aria-label="Amount"
          value={text}
          onChangeText={handleChangeText}
          inputMode="numeric"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          allowFontScaling={false}
          style={[
            styles.amountInput,
            { color: useColor(color), width: text.length * MAX_DIGIT_WIDTH + INPUT_MARGIN },
          ]}
        />
      </View>
      <AppText
        aria-hidden
        variant="title"
        color={color}
        allowFontScaling={false}
        style={styles.amountUnit}
      >
        N
      </AppText>
    </View>
  );
}

export default function AmountPicker({ form }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { amount, amountError, maxAmount, setAmount, group, recipients, mode } = form;
  const hasOnlyReceived = mode === "gift" && group.givingBalance === 0 && group.receivedBalance > 0;

  function handleSelect(newAmount) {
    haptics.playSelection();
    setAmount(Math.min(newAmount, LIMITS.amount.max));
  }

  return (
    <Card style={[styles.amountCard, amountError && styles.invalidCard]}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Decrease amount"
          disabled={amount <= LIMITS.amount.min}
          onPress={() => handleSelect(amount - 1)}
        />
        <AmountInput
          amount={amount}
          onChange={setAmount}
          color={amountError ? "error" : "primary"}
        />
        <IconButton
          icon="plus"
          label="Increase amount"
          disabled={amount >= LIMITS.amount.max}
          onPress={() => handleSelect(amount + 1)}
        />
      </View>
      {recipients.length > 1 && amount > 0 && (
        <AppText weight="medium" color="textSecondary" align="center">
          {`${recipients.length} people · ${formatAmount(amount * recipients.length)} of your ${formatAmount(group.givingBalance)}`}
        </AppText>
      )}
      {amountError && <FieldError message={amountError} style={styles.amountError} />}
      {hasOnlyReceived && (
        <AppText variant="caption" color="textSecondary" align="center">
          Nods you’ve received are yours to keep. They can’t be passed on.
        </AppText>
      )}
      <View role="radiogroup" aria-label="Quick amounts" style={styles.presets}>
        {PRESET_AMOUNTS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatAmount(preset)}
            selected={preset === amount}
            disabled={preset > maxAmount}
            onPress={() => handleSelect(preset)}
            style={styles.flexible}
            pillStyle={styles.presetPill}
          />
        ))}
      </View>
    </Card>
  );
}
