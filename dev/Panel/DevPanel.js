import { useState } from "react";
import { Modal, Platform, Pressable, ScrollView, StyleSheet } from "react-native";

import AppText from "../../Src/Components/AppText/AppText";
import Button from "../../Src/Components/Button/Button";
import { useTheme } from "../../Src/Theme/theme";
import { FAKE_INSETS } from "../Fakes/FakeSafeAreaProvider";
import AccountSection from "./AccountSection";
import DeviceSection from "./DeviceSection";
import EventSection from "./EventSection";

const IS_PREVIEW = Platform.OS === "web";

/** The button is absent from automated browsers. In the preview it lies in the empty status bar. */
export default function DevPanel({ adapters, settings }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      {!navigator.webdriver && (
        <Pressable
          role="button"
          onPress={() => setIsOpen(true)}
          style={[styles.openButton, IS_PREVIEW ? styles.statusBarButton : styles.edgeButton]}
        >
          <AppText variant="caption" weight="semibold" color="white">
            {IS_PREVIEW ? "Dev panel" : "Dev"}
          </AppText>
        </Pressable>
      )}
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          style={{ backgroundColor: colors.background }}
          contentContainerStyle={styles.content}
        >
          <Button label="Close dev panel" variant="outline" size="medium" onPress={closePanel} />
          <AccountSection adapters={adapters} />
          <EventSection adapters={adapters} hasFakeDevice={IS_PREVIEW} onClose={closePanel} />
          <DeviceSection adapters={adapters} settings={settings} hasFakeDevice={IS_PREVIEW} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  openButton: { position: "absolute", borderRadius: 16, backgroundColor: "black" },
  statusBarButton: { top: 10, left: 16, paddingHorizontal: 20, paddingVertical: 5 },
  edgeButton: { top: "50%", left: -12, padding: 12, paddingRight: 4, opacity: 0.5 },
  content: {
    width: "100%",
    maxWidth: 430,
    alignSelf: "center",
    gap: 8,
    padding: 16,
    paddingVertical: FAKE_INSETS.top + 16,
  },
});
