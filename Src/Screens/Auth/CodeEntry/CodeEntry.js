import { ActivityIndicator, View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import FieldError from "../../../Components/FieldError/FieldError";
import Header from "../../../Components/Header/Header";
import Notice from "../../../Components/Notice/Notice";
import Screen from "../../../Components/Screen/Screen";
import { useCodeEntry } from "../../../Hooks/Session/useCodeEntry";
import { useTheme } from "../../../Theme/theme";
import useStyles from "./CodeEntryStyles";
import CodeInput from "./CodeInput";

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export default function CodeEntry({ navigation, route }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const entry = useCodeEntry(route.params);
  const isRejected = Boolean(entry.errorMessage) && !entry.canRetry;

  return (
    <Screen
      header={<Header title="Sign in" onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <AppText color="textSecondary">
          Enter the code we sent to{"\n"}
          <AppText variant="label">{route.params.email}</AppText>
          {"\n"}It works for {entry.lifetimeMinutes} minutes.
        </AppText>
      </View>
      <CodeInput
        code={entry.code}
        hasError={isRejected}
        rejectionCount={entry.rejectionCount}
        onChange={entry.changeCode}
      />
      {isRejected && <FieldError message={entry.errorMessage} />}
      {entry.canRetry && (
        <Notice message={entry.errorMessage} actionLabel="Retry" onAction={entry.retryCode} />
      )}
      {entry.isVerifying ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText aria-live="polite" color="textSecondary">
            Checking your code…
          </AppText>
        </View>
      ) : (
        <View style={styles.actions}>
          {entry.resendSeconds > 0 ? (
            <AppText color="textSecondary">
              Send again in {formatCountdown(entry.resendSeconds)}
            </AppText>
          ) : (
            <Button
              variant="text"
              label="Send a new code"
              loading={entry.isResending}
              onPress={entry.resendCode}
              style={styles.textButton}
            />
          )}
          <Button
            variant="text"
            label="Change email"
            onPress={() => navigation.goBack()}
            style={styles.textButton}
          />
        </View>
      )}
      {entry.resendSeconds === 0 && (
        <Notice tone="info" message="Nothing yet? Look in your spam folder." />
      )}
    </Screen>
  );
}
