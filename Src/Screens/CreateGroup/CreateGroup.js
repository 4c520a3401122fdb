import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Chip from "../../Components/Chip/Chip";
import Header from "../../Components/Header/Header";
import IconDisc from "../../Components/IconDisc/IconDisc";
import Notice from "../../Components/Notice/Notice";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import TextField from "../../Components/TextField/TextField";
import { useCreateGroupForm } from "../../Hooks/Groups/useCreateGroupForm";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import { getErrorMessage, isUnanswered } from "../../Utils/errors";
import { formatLengthCounter } from "../../Utils/text";
import { LIMITS } from "../../Utils/validation";
import useStyles from "./CreateGroupStyles";

const SUGGESTED_NAMES = ["Our team", "The flat", "Family"];

export default function CreateGroup({ navigation }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const form = useCreateGroupForm((group) =>
    navigation.replace("GroupFeed", { groupId: group.id }),
  );
  const city = form.timeZone.split("/").at(-1).replaceAll("_", " ");

  const footer = (
    <>
      {form.error && (
        <Notice
          message={getErrorMessage(form.error)}
          actionLabel={isUnanswered(form.error) && "Retry"}
          onAction={form.submit}
        />
      )}
      <Button
        label={isOnline ? "Create group" : "Needs a connection"}
        disabled={!isOnline}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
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
        value={form.name}
        onChangeText={form.setName}
        onSubmitEditing={form.submit}
        error={form.nameError}
        counter={formatLengthCounter(form.name, LIMITS.groupName.max)}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View style={styles.suggestions}>
        {SUGGESTED_NAMES.map((name) => (
          <Chip key={name} label={name} onPress={() => form.setName(name)} />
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
