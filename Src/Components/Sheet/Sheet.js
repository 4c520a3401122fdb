import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../Theme/theme";
import { useAnnouncement } from "../../Utils/useAnnouncement";
import { useBackHandler } from "../../Utils/useBackHandler";
import AppText from "../AppText/AppText";
import IconButton from "../IconButton/IconButton";
import IsInSheetContext from "./IsInSheetContext";
import { useSheetRegistration } from "./SheetProvider";
import useStyles from "./SheetStyles";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

// The library's own backdrop, background and handle announce themselves as controls.
function SheetBackdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** `onClose` is called when the user dismisses the sheet, and must set `visible` to false. */
export default function Sheet({ visible, onClose, title, fullHeight = false, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackHandler(visible, onClose);
  useSheetRegistration(visible);
  useAnnouncement(visible ? title : null);

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [visible]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={
        fullHeight
          ? styles.fullHeightContent
          : [styles.content, { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.xl) }]
      }
    >
      <View style={[styles.titleRow, fullHeight && styles.paddedTitleRow]}>
        <AppText
          role="heading"
          variant="heading"
          align="left"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label="Close sheet"
          variant="plain"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!fullHeight}
      topInset={insets.top + spacing.xxl}
      keyboardBehavior={fullHeight ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {fullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
