import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useCard } from "../../Hooks/useCard";
import { useCardExport } from "../../Hooks/useCardExport";
import CardExportDialog from "../CardExportDialog/CardExportDialog";
import CardFace from "./CardFace";

function CardActions({ groupId, isOffline }) {
  const cardExport = useCardExport();
  const { pendingJob, exportCard } = cardExport;

  if (isOffline) return <Button icon="wallet-outline" label="Wallet needs a connection" disabled />;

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

export default function Card({ navigation, route }) {
  const { me, group, giveUrl, query } = useCard(route.params.groupId);

  return (
    <Screen
      header={<Header title="Your card" subtitle={group?.name} onBack={navigation.goBack} />}
      footer={group && <CardActions groupId={group.id} isOffline={query.isOffline} />}
    >
      <QueryContent query={query} skeleton={<SkeletonList count={1} />}>
        {() =>
          group ? (
            <>
              <CardFace me={me} group={group} giveUrl={giveUrl} />
              <AppText variant="caption" color="textSecondary" align="center">
                Anyone in this group can scan it with their camera.
              </AppText>
            </>
          ) : (
            <EmptyState
              icon="card-off-outline"
              title="No card for this group"
              message="You’re no longer a member of it."
              actionLabel="Go back"
              onAction={() => navigation.goBack()}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
