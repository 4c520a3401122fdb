import { useEffect, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import AppText from "../../../Components/AppText/AppText";
import { useTheme } from "../../../Theme/theme";
import { LIMITS } from "../../../Utils/validation";
import useStyles from "./CodeEntryStyles";

const SHAKE_OFFSETS = [-10, 10, -7, 7, -3, 0];
const SHAKE_STEP = { duration: 55 };
const AUTOFILL_HINT = Platform.OS === "android" ? "email-otp" : "one-time-code";

/** One transparent input lies over the cells, so paste, autofill and screen readers all work. */
export default function CodeInput({ code, hasError, rejectionCount, onChange }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_STEP))));
  }, [offset, rejectionCount]);

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: LIMITS.code.length }, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[styles.cell, isActive && styles.activeCell, hasError && styles.errorCell]}
            >
              {isActive && <View style={styles.caret} />}
              <AppText variant="title" weight="semibold" maxFontSizeMultiplier={1.2}>
                {code[index]}
              </AppText>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete={AUTOFILL_HINT}
        inputMode="numeric"
        keyboardAppearance={isDark ? "dark" : "light"}
        // `caretHidden` would also suppress the Paste menu.
        selectionColor="transparent"
        cursorColor="transparent"
        style={styles.input}
      />
    </Animated.View>
  );
}
