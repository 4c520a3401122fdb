import Button from "../../Components/Button/Button";
import Coin from "../../Components/Coin/Coin";
import EmptyState from "../../Components/EmptyState/EmptyState";
import GroupCard from "../../Components/GroupCard/GroupCard";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import Notice from "../../Components/Notice/Notice";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import VirtualList from "../../Components/VirtualList/VirtualList";
import { usePendingSubmission } from "../../Hooks/Give/useGiftSubmission";
import { useGroupsTab } from "../../Hooks/Groups/useGroupsTab";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import { useMe } from "../../Hooks/Shared/useMe";
import { useIsNarrow } from "../../Theme/useIsNarrow";
import { getFirstName } from "../../Utils/names";
import useStyles from "./GroupsStyles";

export default function Groups({ navigation }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const me = useMe();
  const query = useGroupsTab();
  const pendingSubmission = usePendingSubmission();
  const { openInviteSheet } = useInviteSheet();
  if (!me) return null;

  const groups = query.data?.items ?? [];
  const handleCreate = () => navigation.navigate("CreateGroup");
  const handlePasteInvite = () => navigation.navigate("PasteInvite");

  const header = (
    <Header
      leading={!isNarrow && <Coin />}
      title={`Hello, ${getFirstName(me.displayName)}`}
      subtitle={groups.length > 0 ? "Who helped you today?" : "Welcome to Nods"}
      actions={
        <>
          <IconButton
            icon="qrcode-scan"
            label="Scan a code"
            variant="onNavy"
            onPress={() => navigation.navigate("Scan")}
          />
          <IconButton icon="plus" label="New group" variant="onNavy" onPress={handleCreate} />
        </>
      }
    />
  );

  if (groups.length === 0) {
    return (
      <Screen header={header} onRefresh={query.refresh} refreshing={query.isRefreshing}>
        <QueryContent query={query} skeleton={<SkeletonList />}>
          {() => (
            <EmptyState
              icon="account-group"
              coins
              title="Thanks start with a group"
              message="Your team, your flat, your friends. Everyone gets 20N to give away each weekday."
              actionLabel="Create group"
              onAction={handleCreate}
              secondaryLabel="I have an invite link"
              onSecondary={handlePasteInvite}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  const renderGroup = ({ item: group }) => (
    <GroupCard
      group={group}
      viewer={me}
      isOffline={query.isOffline}
      onOpen={() => navigation.navigate("GroupFeed", { groupId: group.id })}
      onGive={() => navigation.navigate("Give", { groupId: group.id })}
      onInvite={() => openInviteSheet(group.id)}
      style={styles.listItem}
    />
  );

  return (
    <Screen header={header} scroll={false}>
      <VirtualList
        data={groups}
        keyExtractor={(group) => group.id}
        renderItem={renderGroup}
        ListHeaderComponent={
          <>
            <QueryContent query={query} noticeStyle={styles.listItem} />
            {groups.some(({ id }) => id === pendingSubmission?.groupId) && (
              <Notice
                tone="gold"
                message="Your last gift isn’t confirmed yet."
                actionLabel="Check"
                onAction={() => navigation.navigate("Give", { groupId: pendingSubmission.groupId })}
                style={styles.listItem}
              />
            )}
          </>
        }
        ListFooterComponent={
          <Button
            variant="text"
            icon="link-variant"
            label="I have an invite link"
            onPress={handlePasteInvite}
            style={styles.footer}
          />
        }
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
