import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useState } from "react";
import { TextInput, View } from "react-native";

import { useTheme } from "../../Theme/theme";
import AppText from "../AppText/AppText";
import FieldError from "../FieldError/FieldError";
import Icon from "../Icon/Icon";
import IsInSheetContext from "../Sheet/IsInSheetContext";
import useStyles from "./TextFieldStyles";

export default function TextField({
  label,
  hideLabel = false,
  optional = false,
  icon,
  trailing,
  error,
  hint,
  counter,
  multiline = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // BottomSheetTextInput keeps its sheet above the keyboard.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
          {optional && <AppText color="textSecondary"> (optional)</AppText>}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          multiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          error && styles.errorFrame,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={isFocused ? "primary" : "textSecondary"} />}
        <Input
          aria-label={label}
          multiline={multiline}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          // Pasted text can hold tabs, which are invisible and which the server rejects.
          onChangeText={(text) => onChangeText(text.replaceAll("\t", " "))}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {counter && (
          <AppText variant="caption" color={error ? "error" : "textSecondary"} align="right">
            {counter}
          </AppText>
        )}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
