import { View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Avatar from "../../../Components/Avatar/Avatar";
import Coin from "../../../Components/Coin/Coin";
import Header from "../../../Components/Header/Header";
import IconButton from "../../../Components/IconButton/IconButton";
import IconDisc from "../../../Components/IconDisc/IconDisc";
import Screen from "../../../Components/Screen/Screen";
import { useDisplayNameForm } from "../../../Hooks/Account/useDisplayNameForm";
import { useSignOut } from "../../../Hooks/Session/useSignOut";
import { useMe } from "../../../Hooks/Shared/useMe";
import DisplayNameField from "../../Shared/DisplayNameField/DisplayNameField";
import OnlineButton from "../../Shared/OnlineButton/OnlineButton";
import useStyles from "./DisplayNameStyles";

const AVATAR_SIZE = 72;

export default function DisplayName() {
  const styles = useStyles();
  const me = useMe();

  const { signOut } = useSignOut();
  const form = useDisplayNameForm();

  return (
    <Screen
      header={
        <Header
          title="Welcome to Nods"
          subtitle={me.email}
          leading={<Coin />}
          actions={<IconButton icon="logout" label="Sign out" variant="onNavy" onPress={signOut} />}
        />
      }
      footer={<OnlineButton label="Continue" loading={form.isSubmitting} onPress={form.submit} />}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        {form.text.trim() ? (
          <Avatar person={{ ...me, displayName: form.text }} size={AVATAR_SIZE} />
        ) : (
          <IconDisc icon="account-outline" size={AVATAR_SIZE} />
        )}
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          What’s your name?
        </AppText>
        <AppText color="textSecondary" align="center">
          It’s how people in your groups find you. They never see your email.
        </AppText>
      </View>
      <DisplayNameField form={form} autoFocus />
    </Screen>
  );
}
