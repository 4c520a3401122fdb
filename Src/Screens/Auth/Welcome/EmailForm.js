import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import TextField from "../../../Components/TextField/TextField";
import { useServerPages } from "../../../Hooks/Account/useServerPages";
import { useEmailForm } from "../../../Hooks/Session/useEmailForm";
import OnlineButton from "../../Shared/OnlineButton/OnlineButton";
import useStyles from "./WelcomeStyles";

export default function EmailForm({ biometricMethod, onUseBiometrics }) {
  const styles = useStyles();

  const openPage = useServerPages();
  const form = useEmailForm();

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
        value={form.text}
        error={form.errorMessage}
        onChangeText={form.changeText}
        onSubmitEditing={form.submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <OnlineButton label="Email me a code" loading={form.isSubmitting} onPress={form.submit} />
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
