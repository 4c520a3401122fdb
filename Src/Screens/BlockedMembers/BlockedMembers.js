import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Dialog from "../../Components/Dialog/Dialog";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import MemberRow from "../../Components/MemberRow/MemberRow";
import QueryContent from "../../Components/QueryContent/QueryContent";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import { useBlockedMembers } from "../../Hooks/Groups/useGroupQueries";
import { useBlocking } from "../../Hooks/Moderation/useBlocking";
import { useConfirmation } from "../../Hooks/Shared/useConfirmation";

export default function BlockedMembers({ navigation }) {
  const query = useBlockedMembers();
  const { createUnblockConfirmation } = useBlocking();
  const { confirm, dialogProps } = useConfirmation();

  function renderPeople({ items: people }) {
    if (people.length === 0) {
      return (
        <EmptyState
          icon="account-cancel-outline"
          title="You haven’t blocked anyone"
          message="To block someone, open their page from Group settings and tap the three dots."
        />
      );
    }
    return (
      <>
        <RowGroup>
          {people.map((person) => (
            <MemberRow
              key={person.id}
              member={person}
              trailing={
                <Button
                  label="Unblock"
                  aria-label={`Unblock ${person.displayName}`}
                  variant="text"
                  onPress={() => confirm(createUnblockConfirmation(person))}
                />
              }
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textSecondary" align="center">
          What they write is collapsed for you, and you get no requests or notifications from them.
        </AppText>
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Blocked members" onBack={navigation.goBack} />}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <QueryContent query={query}>{renderPeople}</QueryContent>
      <Dialog {...dialogProps} />
    </Screen>
  );
}
