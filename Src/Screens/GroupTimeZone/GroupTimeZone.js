import { useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Badge from "../../Components/Badge/Badge";
import Dialog from "../../Components/Dialog/Dialog";
import Divider from "../../Components/Divider/Divider";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import Screen from "../../Components/Screen/Screen";
import SearchField from "../../Components/SearchField/SearchField";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import VirtualList from "../../Components/VirtualList/VirtualList";
import { useGroupUpdate } from "../../Hooks/Groups/useGroupSettings";
import { useAdapters } from "../../Hooks/Shared/useAdapters";
import { useConfirmation } from "../../Hooks/Shared/useConfirmation";
import { searchTimeZones } from "../../Utils/timeZones";
import { withGroup } from "../Shared/withGroup";
import useStyles from "./GroupTimeZoneStyles";

function GroupTimeZone({ navigation, group }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { device } = useAdapters();
  const updateGroup = useGroupUpdate(group.id);
  const { confirm, dialogProps } = useConfirmation();
  const [searchText, setSearchText] = useState("");
  const options = useMemo(
    () => searchTimeZones(searchText, [group.timeZone, device.getTimeZone()]),
    [device, group.timeZone, searchText],
  );

  function handleSelect({ timeZone, label }) {
    confirm({
      icon: "earth",
      title: `Use ${label} time?`,
      message: "Each day’s 20N and each new week will start at midnight there, for everyone.",
      confirmLabel: "Change time zone",
      async perform() {
        await updateGroup({ timeZone });
        navigation.goBack();
      },
      successMessage: `${group.name} is now on ${label} time`,
    });
  }

  function renderOption({ item: option }) {
    const isCurrent = option.timeZone === group.timeZone;
    return (
      <SettingsRow
        label={option.label}
        description={option.description}
        chevron={false}
        trailing={isCurrent && <Badge label="Current" />}
        onPress={isCurrent ? undefined : () => handleSelect(option)}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<Header title="Time zone" subtitle={group.name} onBack={navigation.goBack} />}
    >
      <SearchField
        label="Search by city or country"
        placeholder="City or country"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <VirtualList
        data={options}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="map-search-outline"
            title="No time zone found"
            message="Try your country, or the nearest large city."
          />
        }
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom }}
      />
      <Dialog {...dialogProps} />
    </Screen>
  );
}

export default withGroup(GroupTimeZone);
