import ErrorState from "../../../Components/ErrorState/ErrorState";
import Header from "../../../Components/Header/Header";
import Screen from "../../../Components/Screen/Screen";
import SkeletonList from "../../../Components/SkeletonList/SkeletonList";
import { useProfileLoading } from "../../../Hooks/Session/useProfileLoading";

/** Shown while there is a session but no cached profile, as after a reinstall on iOS. */
export default function ProfileLoading() {
  const { error, retry } = useProfileLoading();

  return (
    <Screen header={<Header title="Nods" subtitle="Welcome back" />}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />}
    </Screen>
  );
}
