import { useNavigation } from "@react-navigation/native";

import Dialog from "../../Components/Dialog/Dialog";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useServerPages } from "../../Hooks/Account/useServerPages";
import { useSignOut, useSignOutConfirmation } from "../../Hooks/Session/useSignOut";
import { useConfirmation } from "../../Hooks/Shared/useConfirmation";

const PAGES = [
  { path: "/help", icon: "help-circle-outline", label: "Help" },
  { path: "/terms", icon: "file-document-outline", label: "Terms" },
  { path: "/privacy", icon: "shield-check-outline", label: "Privacy policy" },
];

export default function AccountSection() {
  const navigation = useNavigation();
  const openPage = useServerPages();
  const { signOutEverywhere } = useSignOut();
  const { confirm, dialogProps } = useConfirmation();
  const signOutConfirmation = useSignOutConfirmation();

  function handleSignOutEverywhere() {
    confirm({
      icon: "cellphone-remove",
      title: "Sign out everywhere?",
      message: "Every phone is signed out, this one too. Each will need an emailed code next time.",
      confirmLabel: "Sign out everywhere",
      destructive: true,
      perform: signOutEverywhere,
    });
  }

  return (
    <>
      <SectionTitle title="About" />
      <RowGroup>
        {PAGES.map(({ path, ...rowProps }) => (
          <SettingsRow key={path} role="link" onPress={() => openPage(path)} {...rowProps} />
        ))}
      </RowGroup>
      <SectionTitle title="Account" />
      <RowGroup>
        <SettingsRow
          icon="logout"
          label="Sign out"
          chevron={false}
          onPress={() => confirm(signOutConfirmation)}
        />
        <SettingsRow
          icon="cellphone-remove"
          label="Sign out everywhere"
          chevron={false}
          onPress={handleSignOutEverywhere}
        />
        <SettingsRow
          icon="trash-can-outline"
          label="Delete account"
          destructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>

      <Dialog {...dialogProps} />
    </>
  );
}
