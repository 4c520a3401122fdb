import { useState } from "react";

import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SegmentedControl from "../../Components/SegmentedControl/SegmentedControl";
import { useLeaderboard } from "../../Hooks/Groups/useGroupQueries";
import { useMe } from "../../Hooks/Shared/useMe";
import { useHasWindowHeight } from "../../Theme/useHasWindowHeight";
import { getShortName } from "../../Utils/names";
import { formatTimeZoneName } from "../../Utils/timeZones";
import { withGroup } from "../Shared/withGroup";
import Podium, { PODIUM_SIZE } from "./Podium";
import RankList from "./RankList";

const PERIOD_OPTIONS = [
  { value: "week", label: "This week" },
  { value: "all", label: "All time" },
];

/** Below this window height, divided by the font scale, a fixed podium leaves no room for the list. */
const MIN_PODIUM_WINDOW_HEIGHT = 620;

function Rankings({ navigation, group }) {
  const viewerId = useMe().id;
  const [period, setPeriod] = useState("week");
  const query = useLeaderboard(group.id, period);

  const entries = (query.data?.items ?? []).map((entry) => ({
    ...entry,
    name: getShortName(entry, { sharedFirstNames: group.sharedFirstNames }),
    isViewer: entry.userId === viewerId,
  }));
  const givers = entries.filter(({ amount }) => amount > 0);
  const hasPodiumSpace = useHasWindowHeight(MIN_PODIUM_WINDOW_HEIGHT);
  const podiumEntries = hasPodiumSpace ? givers.slice(0, PODIUM_SIZE) : [];
  const hasPodium = hasPodiumSpace && (givers.length > 0 || (query.isLoading && !query.isOffline));

  const handleOpenMember = ({ userId }) =>
    navigation.navigate("Member", { groupId: group.id, userId });

  const header = (
    <Header
      title="Leaderboard"
      subtitle="Ranked by giving"
      onBack={navigation.goBack}
      flush={hasPodium}
    >
      <SegmentedControl
        onNavy
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      {hasPodium && <Podium entries={podiumEntries} onPressEntry={handleOpenMember} />}
    </Header>
  );

  if (givers.length === 0) {
    return (
      <Screen header={header} onRefresh={query.refresh} refreshing={query.isRefreshing}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              coins
              icon="trophy-outline"
              title={period === "week" ? "No thanks yet this week" : "No thanks yet"}
              message="The first person to give takes first place."
              actionLabel="Thank someone"
              onAction={() => navigation.navigate("Give", { groupId: group.id })}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false}>
      <RankList
        key={period}
        query={query}
        entries={entries.slice(podiumEntries.length)}
        topAmount={givers[0].amount}
        note={
          period === "week"
            ? `A new week starts on Monday, ${formatTimeZoneName(group.timeZone)} time.`
            : "Everything given since the group began."
        }
        onPressEntry={handleOpenMember}
      />
    </Screen>
  );
}

function Leaderboard({ navigation, group }) {
  if (group.leaderboardOn) return <Rankings navigation={navigation} group={group} />;

  return (
    <Screen
      header={<Header title="Leaderboard" subtitle={group.name} onBack={navigation.goBack} />}
    >
      <EmptyState
        icon="trophy-broken"
        title="The leaderboard is off"
        message="An admin can turn it on in Group settings."
        actionLabel="Back to the feed"
        onAction={navigation.goBack}
      />
    </Screen>
  );
}

export default withGroup(Leaderboard);
