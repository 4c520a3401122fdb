import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import TextField from "../../../Components/TextField/TextField";
import { useEmailForm } from "../../../Hooks/Session/useEmailForm";
import { useIsOnline } from "../../../Hooks/Shared/useIsOnline";
import { useServerPages } from "../../../Hooks/Account/useServerPages";
import useStyles from "./WelcomeStyles";

export default function EmailForm({ biometricMethod, onUseBiometrics }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const openPage = useServerPages();
  const { email, errorMessage, isSubmitting, changeEmail, submitForm } = useEmailForm();

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          Sign in or sign up
        </AppText>
        <AppText color="textSecondary">We’ll email you a six-digit code.</AppText>
      </View>
      <TextField
        label="Email"
        hideLabel
        icon="email-outline"
        placeholder="Your email address"
        value={email}
        error={errorMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={isOnline ? "Email me a code" : "Needs a connection"}
        disabled={!isOnline}
        loading={isSubmitting}
        onPress={submitForm}
      />
      {biometricMethod && (
        <Button variant="text" label={`Use ${biometricMethod.name}`} onPress={onUseBiometrics} />
      )}
      <View>
        <AppText variant="caption" color="textSecondary" align="center">
          Free, no ads, no money. By continuing, you accept our
        </AppText>
        <View style={styles.legalLinks}>
          <Button role="link" variant="text" label="Terms" onPress={() => openPage("/terms")} />
          <AppText variant="caption" color="textSecondary">
            and
          </AppText>
          <Button
            role="link"
            variant="text"
            label="Privacy policy"
            onPress={() => openPage("/privacy")}
          />
        </View>
      </View>
    </>
  );
}
