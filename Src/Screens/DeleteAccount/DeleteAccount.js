import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Dialog from "../../Components/Dialog/Dialog";
import Header from "../../Components/Header/Header";
import IconDisc from "../../Components/IconDisc/IconDisc";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useSignOut } from "../../Hooks/Session/useSignOut";
import { useConfirmation } from "../../Hooks/Shared/useConfirmation";
import { useMe } from "../../Hooks/Shared/useMe";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./DeleteAccountStyles";

const ERASED_ITEMS = [
  { icon: "account-outline", label: "Your name, email and photo" },
  { icon: "wallet-outline", label: "Your memberships, balances and status" },
  { icon: "email-outline", label: "Your reactions, open requests and invites" },
];

const RETAINED_ITEMS = [
  {
    icon: "gift-outline",
    label: "Thanks you gave and got",
    description: "They stay in the feed with their reasons, under “Deleted member”.",
  },
  {
    icon: "account-group-outline",
    label: "Groups with other members",
    description:
      "If you’re the only admin, the longest-standing member takes over. A group with only you in it is deleted.",
  },
];

function ItemList({ title, items }) {
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {items.map((item) => (
          <SettingsRow key={item.label} {...item} />
        ))}
      </RowGroup>
    </>
  );
}

export default function DeleteAccount({ navigation }) {
  const styles = useStyles();
  const { email } = useMe();

  const { deleteAccount } = useSignOut();
  const { confirm, dialogProps } = useConfirmation();

  function handleDelete() {
    confirm({
      icon: "trash-can-outline",
      title: "Delete your account?",
      message: `${email} is erased for good. Your thanks and their reasons stay, under “Deleted member”.`,
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      destructive: true,
      perform: deleteAccount,
    });
  }

  return (
    <Screen
      header={<Header title="Delete account" subtitle={email} onBack={navigation.goBack} />}
      footer={
        <OnlineButton variant="destructive" label="Delete my account" onPress={handleDelete} />
      }
    >
      <View style={styles.warning}>
        <IconDisc icon="alert-outline" tone="error" size={56} />
        <View style={styles.warningTexts}>
          <AppText role="heading" variant="heading">
            This can’t be undone
          </AppText>
          <AppText color="textSecondary">You can sign up again as someone new.</AppText>
        </View>
      </View>
      <ItemList title="What goes" items={ERASED_ITEMS} />
      <ItemList title="What stays" items={RETAINED_ITEMS} />
      <Dialog {...dialogProps} />
    </Screen>
  );
}
