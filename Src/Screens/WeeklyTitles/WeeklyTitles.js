import { useState } from "react";
import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useWeeklyTitles } from "../../Hooks/Groups/useGroupQueries";
import { formatCalendarDate, formatWeekRange } from "../../Utils/dates";
import { withGroup } from "../Shared/withGroup";
import TitleCard from "./TitleCard";
import useStyles from "./WeeklyTitlesStyles";

function WeekSwitcher({ week, onChange }) {
  const styles = useStyles();
  const { weekStart, previousWeekStart, nextWeekStart, isLastWeek } = week;

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label="Earlier week"
        disabled={!previousWeekStart}
        onPress={() => onChange(previousWeekStart)}
      />
      <View accessible aria-live="polite" style={styles.weekTexts}>
        <AppText variant="subheading" align="center">
          {isLastWeek ? "Last week" : `Week of ${formatCalendarDate(weekStart)}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatWeekRange(weekStart)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label="Later week"
        disabled={isLastWeek}
        onPress={() => onChange(nextWeekStart)}
      />
    </View>
  );
}

function WeeklyTitles({ navigation, group }) {
  const styles = useStyles();
  const [weekStart, setWeekStart] = useState(undefined);
  const query = useWeeklyTitles(group.id, weekStart);
  // While another week loads, only its date is known, and "Later week" returns to last week.
  const week = query.data
    ? { ...query.data, isLastWeek: !query.data.nextWeekStart }
    : weekStart && { weekStart };

  function renderTitles({ items }) {
    if (items.length === 0) {
      return (
        <EmptyState
          coins
          icon="medal-outline"
          title="No titles that week"
          message="Titles go to the top givers every Monday. Thank someone, and the next could be yours."
          actionLabel="Thank someone"
          onAction={() => navigation.navigate("Give", { groupId: group.id })}
        />
      );
    }
    return (
      <>
        {items.map((award) => (
          <TitleCard
            key={award.title}
            award={award}
            onPress={() =>
              navigation.navigate("Member", { groupId: group.id, userId: award.userId })
            }
          />
        ))}
        <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
          Titles are for giving, never for receiving.
        </AppText>
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Weekly titles" subtitle={group.name} onBack={navigation.goBack} />}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      {week && <WeekSwitcher week={week} onChange={setWeekStart} />}
      <QueryContent query={query} skeleton={<SkeletonList count={2} />}>
        {renderTitles}
      </QueryContent>
    </Screen>
  );
}

export default withGroup(WeeklyTitles);
