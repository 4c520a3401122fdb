import Header from "../../../Components/Header/Header";
import IconButton from "../../../Components/IconButton/IconButton";
import QueryContent from "../../../Components/QueryContent/QueryContent";
import Screen from "../../../Components/Screen/Screen";
import SkeletonList from "../../../Components/SkeletonList/SkeletonList";
import { useProfileLoading } from "../../../Hooks/Session/useProfileLoading";
import { useSignOut } from "../../../Hooks/Session/useSignOut";

/** Shown while there is a session but no cached profile, as after a reinstall on iOS. */
export default function ProfileLoading() {
  const query = useProfileLoading();
  const { signOut } = useSignOut();
  const signOutButton = query.error && (
    <IconButton icon="logout" label="Sign out" variant="onNavy" onPress={signOut} />
  );

  return (
    <Screen header={<Header title="Nods" subtitle="Welcome back" actions={signOutButton} />}>
      <QueryContent query={query} skeleton={<SkeletonList />} />
    </Screen>
  );
}
