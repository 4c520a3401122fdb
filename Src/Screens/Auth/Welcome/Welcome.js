import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../../Components/AppText/AppText";
import Coin from "../../../Components/Coin/Coin";
import Notice from "../../../Components/Notice/Notice";
import Screen from "../../../Components/Screen/Screen";
import { usePendingInvite } from "../../../Hooks/Links/usePendingLink";
import { useBiometricSignIn } from "../../../Hooks/Security/useBiometricSignIn";
import { useSessionEndReason } from "../../../Hooks/Session/useSignOut";
import BiometricForm from "./BiometricForm";
import EmailForm from "./EmailForm";
import InvitePreview from "./InvitePreview";
import useStyles from "./WelcomeStyles";

// Keeps the field's error and the button under it above the keyboard.
const KEYBOARD_CLEARANCE = 136;

const MESSAGES_BY_END_REASON = {
  expired: "You’ve been signed out. Sign in again to carry on.",
  account_deleted: "Your account has been deleted.",
};

export default function Welcome() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const invite = usePendingInvite();
  const endMessage = MESSAGES_BY_END_REASON[useSessionEndReason()];
  const biometricSignIn = useBiometricSignIn();
  const [prefersEmail, setPrefersEmail] = useState(false);
  const { account, errorMessage, isLoading } = biometricSignIn;

  function handleUseEmail() {
    biometricSignIn.clearError();
    setPrefersEmail(true);
  }

  return (
    <Screen tone="navy" scroll={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <View style={styles.coins}>
            <Coin size={96} />
            <Coin size={34} icon="heart" style={styles.upperCoin} />
            <Coin size={26} icon="hand-clap" style={styles.lowerCoin} />
          </View>
          <AppText role="heading" variant="display" color="onNavy">
            Nods
          </AppText>
          <AppText variant="bodyLarge" color="onNavySecondary" align="center">
            Thank the people around you.{"\n"}Costs nothing. Means a lot.
          </AppText>
          {invite && <InvitePreview invite={invite} />}
        </View>
        {!isLoading && (
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            {errorMessage && <Notice message={errorMessage} />}
            {endMessage && !errorMessage && <Notice tone="info" message={endMessage} />}
            {account && !prefersEmail ? (
              <BiometricForm biometricSignIn={biometricSignIn} onUseEmail={handleUseEmail} />
            ) : (
              <EmailForm
                biometricMethod={account && biometricSignIn.method}
                onUseBiometrics={() => setPrefersEmail(false)}
              />
            )}
          </View>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
