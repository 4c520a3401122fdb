import EmptyState from "../../Components/EmptyState/EmptyState";
import ErrorState from "../../Components/ErrorState/ErrorState";
import Header from "../../Components/Header/Header";
import LoadingState from "../../Components/LoadingState/LoadingState";
import Screen from "../../Components/Screen/Screen";
import { useInviteAcceptance } from "../../Hooks/Invites/useInviteAcceptance";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";

const INVALID_INVITE_CODES = ["invite_not_valid", "invite_not_found"];

export default function Invite({ navigation, route }) {
  const isOnline = useIsOnline();
  const { error, isRefused, needsConfirmation, confirmRejoin, retry } = useInviteAcceptance(
    route.params,
  );
  const exitProps = {
    actionLabel: "Go to my groups",
    onAction: () => navigation.popTo("Tabs", { screen: "Groups" }),
  };

  function renderContent() {
    if (needsConfirmation) {
      return (
        <EmptyState
          icon="link-variant"
          title="Use this invite again?"
          message="It was already used on this phone, and you’re not in its group now."
          actionLabel="Join group"
          onAction={confirmRejoin}
          secondaryLabel="Not now"
          onSecondary={exitProps.onAction}
        />
      );
    }
    if (INVALID_INVITE_CODES.includes(error?.code)) {
      return (
        <EmptyState
          icon="link-variant-off"
          title="Invite no longer valid"
          message="It was cancelled, has expired or was already used. Ask for a new link."
          {...exitProps}
        />
      );
    }
    if (isRefused) {
      return (
        <EmptyState
          icon="account-cancel-outline"
          title="You can’t join this group"
          message={error.message}
          {...exitProps}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="Needs a connection"
          message="Keep this open, and you’ll join as soon as you’re back online."
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return <LoadingState message="Opening your invite" />;
  }

  return (
    <Screen centered header={<Header title="Invite" onClose={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
