import AppText from "../../Components/AppText/AppText";
import Header from "../../Components/Header/Header";
import QueryContent from "../../Components/QueryContent/QueryContent";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useNotificationSettings } from "../../Hooks/Notifications/useNotificationSettings";
import { useSettingSwitch } from "../../Hooks/Shared/useSettingSwitch";
import PermissionCard from "./PermissionCard";

const NOTIFICATION_KINDS = [
  {
    name: "giftReceived",
    icon: "gift-outline",
    label: "Thanks",
    description: "Someone gives you Nods",
  },
  {
    name: "requestReceived",
    icon: "inbox-arrow-down-outline",
    label: "New requests",
    description: "Someone asks you for Nods",
  },
  {
    name: "requestDeclined",
    icon: "close-circle-outline",
    label: "Declined requests",
    description: "Someone declines yours",
  },
];

function KindRow({ isOn, onSave, ...rowProps }) {
  return <SettingsRow {...rowProps} {...useSettingSwitch(isOn, onSave)} />;
}

function GroupRow({ group, onSave }) {
  const switchProps = useSettingSwitch(!group.isMuted, (isOn) => onSave(group.id, !isOn));
  return (
    <SettingsRow
      icon={switchProps.switchValue ? "bell-outline" : "bell-off-outline"}
      label={group.name}
      value={switchProps.switchValue ? undefined : "Muted"}
      {...switchProps}
    />
  );
}

function SettingsSections({ settings, groups, saveGroupMuted, saveSetting }) {
  return (
    <>
      <SectionTitle title="Tell me about" />
      <RowGroup>
        {NOTIFICATION_KINDS.map(({ name, ...rowProps }) => (
          <KindRow
            key={name}
            isOn={settings[name]}
            onSave={(isOn) => saveSetting(name, isOn)}
            {...rowProps}
          />
        ))}
      </RowGroup>
      {groups.length > 0 && (
        <>
          <SectionTitle title="From these groups" />
          <RowGroup>
            {groups.map((group) => (
              <GroupRow key={group.id} group={group} onSave={saveGroupMuted} />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary" align="center">
            You still see a muted group’s thanks and requests.
          </AppText>
        </>
      )}
    </>
  );
}

export default function NotificationSettings({ navigation }) {
  const { query, ...sectionProps } = useNotificationSettings();

  return (
    <Screen
      header={<Header title="Notifications" onBack={navigation.goBack} />}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <PermissionCard />
      <QueryContent query={query}>
        {(settings) => <SettingsSections settings={settings} {...sectionProps} />}
      </QueryContent>
    </Screen>
  );
}
