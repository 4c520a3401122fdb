import Dialog from "../../Components/Dialog/Dialog";
import { useSignOut } from "../../Hooks/Session/useSignOut";

export default function SignOutDialog({ visible, onClose }) {
  const { signOut } = useSignOut();

  return (
    <Dialog
      visible={visible}
      icon="logout"
      title="Sign out?"
      message="Your groups and balances stay in your account. This phone stops getting your notifications."
      confirmLabel="Sign out"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
