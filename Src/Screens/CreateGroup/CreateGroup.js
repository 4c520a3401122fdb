import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Chip from "../../Components/Chip/Chip";
import Header from "../../Components/Header/Header";
import IconDisc from "../../Components/IconDisc/IconDisc";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SaveErrorNotice from "../../Components/SaveErrorNotice/SaveErrorNotice";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import TextField from "../../Components/TextField/TextField";
import { useCreateGroupForm } from "../../Hooks/Groups/useCreateGroupForm";
import { formatLengthCounter } from "../../Utils/text";
import { formatTimeZoneName } from "../../Utils/timeZones";
import { LIMITS } from "../../Utils/validation";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./CreateGroupStyles";

const SUGGESTED_NAMES = ["Our team", "The flat", "Family"];

export default function CreateGroup({ navigation }) {
  const styles = useStyles();

  const form = useCreateGroupForm((group) =>
    navigation.replace("GroupFeed", { groupId: group.id }),
  );
  const city = formatTimeZoneName(form.timeZone);

  const footer = (
    <>
      <SaveErrorNotice error={form.error} onRetry={form.submit} />
      <OnlineButton label="Create group" loading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen header={<Header title="New group" onClose={navigation.goBack} />} footer={footer}>
      <AppText role="heading" variant="title" style={styles.title}>
        Name your group
      </AppText>
      <TextField
        label="Group name"
        icon="account-group-outline"
        placeholder="Your team, flat or club"
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submit}
        error={form.validationMessage}
        counter={formatLengthCounter(form.text, LIMITS.groupName.max)}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View style={styles.suggestions}>
        {SUGGESTED_NAMES.map((name) => (
          <Chip key={name} label={name} onPress={() => form.changeText(name)} />
        ))}
      </View>
      <SectionTitle title="How it works" />
      <RowGroup>
        <SettingsRow
          leading={<IconDisc icon="gift-outline" size={40} tone="gold" />}
          label="20N to give, every weekday"
          description={`For everyone, at midnight ${city} time.`}
        />
        <SettingsRow
          leading={<IconDisc icon="forum-outline" size={40} />}
          label="One shared feed"
          description="Only members can see it."
        />
        <SettingsRow
          leading={<IconDisc icon="shield-account-outline" size={40} />}
          label="You’re the admin"
          description="Invite people with a link."
        />
      </RowGroup>
    </Screen>
  );
}
