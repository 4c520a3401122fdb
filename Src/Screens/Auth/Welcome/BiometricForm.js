import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import Dialog from "../../../Components/Dialog/Dialog";
import { useConfirmation } from "../../../Hooks/Shared/useConfirmation";
import OnlineButton from "../../Shared/OnlineButton/OnlineButton";
import useStyles from "./WelcomeStyles";

export default function BiometricForm({ biometricSignIn, onUseEmail }) {
  const styles = useStyles();

  const { confirm, dialogProps } = useConfirmation();
  const { account, method, isSigningIn, signIn, forgetAccount } = biometricSignIn;

  function handleForget() {
    confirm({
      icon: "account-remove-outline",
      title: "Forget this account?",
      message: `${account.email} will need an emailed code to sign in on this phone.`,
      confirmLabel: "Forget account",
      destructive: true,
      perform: forgetAccount,
    });
  }

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          Welcome back
        </AppText>
        <AppText color="textSecondary">{account.email}</AppText>
      </View>
      <OnlineButton
        icon={method.icon}
        label={`Sign in with ${method.name}`}
        loading={isSigningIn}
        onPress={signIn}
      />
      <Button variant="outline" icon="email-outline" label="Use email" onPress={onUseEmail} />
      <Button
        variant="text"
        label="Forget this account"
        onPress={handleForget}
        style={styles.forgetButton}
      />
      <Dialog {...dialogProps} />
    </>
  );
}
