import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Card from "../../Components/Card/Card";
import Chip from "../../Components/Chip/Chip";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import MemberRow from "../../Components/MemberRow/MemberRow";
import QueryContent from "../../Components/QueryContent/QueryContent";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useGroupMembers, useRecap } from "../../Hooks/Groups/useGroupQueries";
import { formatNumber } from "../../Utils/amounts";
import { formatDistinctName, getPersonId } from "../../Utils/names";
import { formatCount } from "../../Utils/text";
import { withGroup } from "../Shared/withGroup";
import Participation from "./Participation";
import useStyles from "./RecapStyles";
import WeeklyChart from "./WeeklyChart";

function TopTags({ tags, onPressTag }) {
  const styles = useStyles();

  if (tags.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">
          Put a tag like #teamwork in a reason, and the most used ones will show here.
        </AppText>
      </Card>
    );
  }
  return (
    <View style={styles.tags}>
      {tags.map(({ tag, giftCount }) => (
        <Chip
          key={tag}
          accent
          label={`#${tag} · ${formatNumber(giftCount)}`}
          aria-label={`#${tag}, ${formatCount(giftCount, "gift")}`}
          onPress={() => onPressTag(`#${tag}`)}
        />
      ))}
    </View>
  );
}

function NotThankedLately({ groupId, suggestions, onGive }) {
  // Only the member list tells apart people who share a name.
  const members = useGroupMembers(groupId).data?.items;
  const people = suggestions.map(
    (person) => members?.find(({ userId }) => userId === person.id) ?? person,
  );

  return (
    <RowGroup>
      {people.map((person) => (
        <MemberRow
          key={getPersonId(person)}
          member={person}
          trailing={
            <Chip
              accent
              label="Give"
              aria-label={`Give to ${formatDistinctName(person)}`}
              icon="gift-outline"
              onPress={() => onGive(getPersonId(person))}
            />
          }
        />
      ))}
      {people.length === 0 && (
        <SettingsRow icon="party-popper" label="You’ve thanked everyone lately" />
      )}
    </RowGroup>
  );
}

function Recap({ navigation, group }) {
  const styles = useStyles();
  const query = useRecap(group.id);
  const groupId = group.id;
  const handleGive = (toUserId) => navigation.navigate("Give", { groupId, toUserId });

  function renderRecap(recap) {
    const weeks = recap.weeks.filter(({ weekStart }) => weekStart >= recap.firstWeekStart);
    if (weeks.every(({ giftCount }) => giftCount === 0)) {
      return (
        <EmptyState
          coins
          icon="chart-bar"
          title="Nothing to recap yet"
          message={
            group.latestGift
              ? `No one has been thanked in the last ${weeks.length} weeks. You could be the first.`
              : "Once someone says thanks, your group’s weeks show up here."
          }
          actionLabel="Thank someone"
          onAction={() => handleGive()}
        />
      );
    }
    return (
      <>
        <WeeklyChart weeks={weeks} />
        <Participation recap={recap} />
        <SectionTitle title="Top tags" />
        <TopTags
          tags={recap.topTags}
          onPressTag={(searchText) => navigation.navigate("GroupFeed", { groupId, searchText })}
        />
        <SectionTitle title="People you haven’t thanked lately" />
        <AppText variant="caption" color="textSecondary" style={styles.sectionNote}>
          Only you can see this list.
        </AppText>
        <NotThankedLately
          groupId={groupId}
          suggestions={recap.notThankedLately}
          onGive={handleGive}
        />
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Recap" subtitle={group.name} onBack={navigation.goBack} />}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {renderRecap}
      </QueryContent>
    </Screen>
  );
}

export default withGroup(Recap);
