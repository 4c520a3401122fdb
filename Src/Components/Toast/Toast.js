import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../Theme/theme";
import { TONES } from "../../Theme/tones";
import { useAnnouncement } from "../../Utils/useAnnouncement";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import IconButton from "../IconButton/IconButton";
import useStyles from "./ToastStyles";

const TOAST_DURATION_MS = 4500;
const SLIDE_IN = FadeInUp.duration(220);

const ToastContext = createContext(null);

/** Sits below the header's buttons. With no `onPress`, it lets touches through. */
function Toast({ message, title, icon, tone = "success", onPress, onDismiss }) {
  const styles = useStyles();
  const { spacing, touchTarget } = useTheme();
  const insets = useSafeAreaInsets();
  const Container = onPress ? Pressable : View;
  useAnnouncement(title ? `${title}. ${message}` : message);

  function handlePress() {
    onDismiss();
    onPress();
  }

  return (
    <Animated.View
      entering={SLIDE_IN}
      style={[
        styles.position,
        { top: insets.top + touchTarget + spacing.md },
        !onPress && styles.passThrough,
      ]}
    >
      <View style={styles.toast}>
        <Container
          accessible
          {...(onPress ? { role: "button", onPress: handlePress } : { role: "status" })}
          style={styles.content}
        >
          <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].foreground} />
          <View style={styles.texts}>
            {title ? (
              <AppText variant="label" numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
            <AppText weight={title ? "regular" : "medium"} numberOfLines={4}>
              {message}
            </AppText>
          </View>
        </Container>
        {onPress && (
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showToast: (message, options) =>
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, props: { message, ...options } })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast key={toast.id} {...toast.props} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns `{ showToast(message, { tone, title, icon, onPress }) }`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}
