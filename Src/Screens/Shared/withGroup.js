import { useState } from "react";

import GroupUnavailable from "../../Components/GroupUnavailable/GroupUnavailable";
import { useGroup } from "../../Hooks/Groups/useGroup";

/** Gives a screen the `group` that its `groupId` param names, and renders it only with one. */
export function withGroup(GroupScreen) {
  return function GroupScope({ navigation, route }) {
    const groupQuery = useGroup(route.params.groupId);
    // A group that leaves the list keeps its screen rendered during the closing transition.
    const [group, setGroup] = useState(groupQuery.group);
    if (groupQuery.group && groupQuery.group !== group) setGroup(groupQuery.group);

    if (!group) {
      return <GroupUnavailable title="Group" groupQuery={groupQuery} onBack={navigation.goBack} />;
    }
    return <GroupScreen navigation={navigation} route={route} group={group} />;
  };
}
