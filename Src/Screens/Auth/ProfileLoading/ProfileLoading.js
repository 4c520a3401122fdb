import Header from "../../../Components/Header/Header";
import QueryContent from "../../../Components/QueryContent/QueryContent";
import Screen from "../../../Components/Screen/Screen";
import SkeletonList from "../../../Components/SkeletonList/SkeletonList";
import { useProfileLoading } from "../../../Hooks/Session/useProfileLoading";

/** Shown while there is a session but no cached profile, as after a reinstall on iOS. */
export default function ProfileLoading() {
  const query = useProfileLoading();

  return (
    <Screen header={<Header title="Nods" subtitle="Welcome back" />}>
      <QueryContent query={query} skeleton={<SkeletonList />} />
    </Screen>
  );
}
