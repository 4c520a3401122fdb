import { useEffect, useState } from "react";
import { DevSettings, Modal, Platform, Pressable, ScrollView, StyleSheet } from "react-native";

import AppText from "../../Src/Components/AppText/AppText";
import Button from "../../Src/Components/Button/Button";
import { useTheme } from "../../Src/Theme/theme";
import { FAKE_INSETS } from "../Fakes/FakeSafeAreaProvider";
import AccountSection from "./AccountSection";
import DeviceSection from "./DeviceSection";
import EventSection from "./EventSection";

const IS_PREVIEW = Platform.OS === "web";

/**
 * On a phone the panel opens from the developer menu. In the preview its button lies in the empty
 * status bar area, and is absent from automated browsers.
 */
export default function DevPanel({ adapters, settings }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => {
    if (!IS_PREVIEW) DevSettings.addMenuItem("Nods dev panel", () => setIsOpen(true));
  }, []);

  return (
    <>
      {IS_PREVIEW && !navigator.webdriver && (
        <Pressable role="button" onPress={() => setIsOpen(true)} style={styles.openButton}>
          <AppText variant="caption" weight="semibold" color="white">
            Dev panel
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
  openButton: {
    position: "absolute",
    top: 10,
    left: 16,
    paddingHorizontal: 20,
    paddingVertical: 5,
    borderRadius: 16,
    backgroundColor: "black",
  },
  content: {
    width: "100%",
    maxWidth: 430,
    alignSelf: "center",
    gap: 8,
    padding: 16,
    paddingVertical: FAKE_INSETS.top + 16,
  },
});
