import { useEffect } from "react";
import { Keyboard, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";

import { useAnnouncement } from "../../Utils/useAnnouncement";
import { useBackHandler } from "../../Utils/useBackHandler";
import AppText from "../AppText/AppText";
import Button from "../Button/Button";
import IconDisc from "../IconDisc/IconDisc";
import Notice from "../Notice/Notice";
import { DialogPortal } from "./DialogProvider";
import useStyles from "./DialogStyles";

const FADE_IN = FadeIn.duration(160);

function DialogContent({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  destructive = false,
  loading = false,
  confirmDisabled = false,
  error,
  children,
}) {
  const styles = useStyles();

  function handleDismiss() {
    if (!loading) onCancel();
  }

  useBackHandler(true, handleDismiss);
  useAnnouncement(title);

  return (
    <Animated.View entering={FADE_IN} style={styles.overlay}>
      <KeyboardAvoidingView behavior="padding" style={styles.host}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={handleDismiss}
            style={styles.backdrop}
          />
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={handleDismiss}
            style={styles.dialog}
          >
            {icon && (
              <IconDisc
                icon={icon}
                size={56}
                tone={destructive ? "error" : "primary"}
                style={styles.icon}
              />
            )}
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            ) : null}
            {children}
            {error ? <Notice message={error} /> : null}
            <View style={styles.actions}>
              {confirmLabel && (
                <Button
                  label={confirmLabel}
                  variant={destructive ? "destructive" : "primary"}
                  loading={loading}
                  disabled={confirmDisabled}
                  onPress={onConfirm}
                />
              )}
              <Button label={cancelLabel} variant="text" disabled={loading} onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

export default function Dialog({ visible, ...contentProps }) {
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;
  return (
    <DialogPortal>
      <DialogContent {...contentProps} />
    </DialogPortal>
  );
}
