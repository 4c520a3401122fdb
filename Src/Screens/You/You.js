import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useYouTab } from "../../Hooks/Account/useYouTab";
import AccountSection from "./AccountSection";
import CardSection from "./CardSection";
import SettingsSection from "./SettingsSection";
import StatusCard from "./StatusCard";
import useStyles from "./YouStyles";

export default function You({ navigation }) {
  const styles = useStyles();
  const { me, groupsQuery, appVersion, isRefreshing, refresh } = useYouTab();

  return (
    <Screen
      header={
        <Header
          title={me.displayName}
          subtitle={me.email}
          leading={<Avatar person={me} size={52} ring ringColor="white" />}
          actions={
            <IconButton
              icon="pencil-outline"
              label="Edit profile"
              variant="onNavy"
              onPress={() => navigation.navigate("EditProfile")}
            />
          }
        >
          <StatusCard me={me} />
        </Header>
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentStyle={styles.content}
    >
      <QueryContent query={groupsQuery} skeleton={<SkeletonList variant="row" count={2} />}>
        {({ items }) => <CardSection groups={items} tier={me.tier} />}
      </QueryContent>
      <SettingsSection />
      <AccountSection />
      <AppText variant="caption" color="textSecondary" align="center">
        Nods {appVersion} · Free, no ads, no money
      </AppText>
    </Screen>
  );
}
