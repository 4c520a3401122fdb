import { useState } from "react";
import { View } from "react-native";

import Button from "../../Components/Button/Button";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useMemberProfile } from "../../Hooks/Groups/useGroupQueries";
import { useMe } from "../../Hooks/Shared/useMe";
import { getShortName, isDeletedAccount } from "../../Utils/names";
import MemberActionsSheet from "../Shared/MemberActions/MemberActionsSheet";
import { withGroup } from "../Shared/withGroup";
import MemberGifts from "./MemberGifts";
import useStyles from "./MemberStyles";

function Member({ navigation, route, group }) {
  const styles = useStyles();
  const { userId } = route.params;
  const isViewer = useMe().id === userId;
  const query = useMemberProfile(group.id, userId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const member = query.data;
  const hasMenu = member && !isViewer && !isDeletedAccount(member);

  const header = (
    <Header
      title={member ? getShortName(member, { sharedFirstNames: group.sharedFirstNames }) : "Member"}
      subtitle={group.name}
      onBack={navigation.goBack}
      actions={
        hasMenu && (
          <IconButton
            icon="dots-horizontal"
            label="More options"
            variant="onNavy"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );

  if (!member) {
    return (
      <Screen header={header}>
        <QueryContent query={query} skeleton={<SkeletonList />} />
      </Screen>
    );
  }

  const openGive = (mode) =>
    navigation.navigate("Give", { groupId: group.id, toUserId: userId, mode });
  const footer = query.isOffline ? (
    <Button label="Needs a connection" icon="cloud-off-outline" disabled />
  ) : (
    <View style={styles.buttonRow}>
      <Button
        label="Request"
        variant="outline"
        onPress={() => openGive("request")}
        style={styles.pairedButton}
      />
      <Button
        label="Give"
        icon="gift-outline"
        onPress={() => openGive("gift")}
        style={styles.pairedButton}
      />
    </View>
  );

  return (
    <Screen header={header} footer={member.isActive && !isViewer && footer} scroll={false}>
      <MemberGifts group={group} profileQuery={query} />
      <MemberActionsSheet
        group={group}
        member={member}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

export default withGroup(Member);
