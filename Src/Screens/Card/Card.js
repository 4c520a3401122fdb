import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Header from "../../Components/Header/Header";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import { useCard } from "../../Hooks/Account/useCard";
import { useCardExport } from "../../Hooks/Account/useCardExport";
import CardExportDialog from "../Shared/CardExportDialog/CardExportDialog";
import { withGroup } from "../Shared/withGroup";
import CardFace from "./CardFace";
import useStyles from "./CardStyles";

function CardActions({ groupId }) {
  const cardExport = useCardExport();
  const { pendingJob, exportCard } = cardExport;

  return (
    <>
      <Button
        icon="wallet-outline"
        label="Add to Wallet"
        loading={pendingJob?.format === "pass"}
        onPress={() => exportCard({ groupId, format: "pass" })}
      />
      <Button
        variant="outline"
        icon="image-outline"
        label="Share as a picture"
        loading={pendingJob?.format === "image"}
        onPress={() => exportCard({ groupId, format: "image" })}
      />
      <CardExportDialog cardExport={cardExport} />
    </>
  );
}

function Card({ navigation, group }) {
  const styles = useStyles();
  const { me, giveUrl, groupsQuery } = useCard(group.id);

  return (
    <Screen header={<Header title="Your card" subtitle={group.name} onBack={navigation.goBack} />}>
      <QueryContent query={groupsQuery} />
      <CardFace me={me} group={group} giveUrl={giveUrl} />
      <AppText variant="caption" color="textSecondary" align="center">
        Anyone in this group can scan it with their camera.
      </AppText>
      {/* The actions scroll with the card: as a footer they would cover a small screen's QR code. */}
      <View style={styles.actions}>
        {groupsQuery.isOffline ? (
          <Button icon="wallet-outline" label="Wallet needs a connection" disabled />
        ) : (
          <CardActions groupId={group.id} />
        )}
      </View>
    </Screen>
  );
}

export default withGroup(Card);
