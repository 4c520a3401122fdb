import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../Components/Button/Button";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useCardExport } from "../../Hooks/Account/useCardExport";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import CardExportDialog from "../Shared/CardExportDialog/CardExportDialog";
import CardRow from "./CardRow";

const COLLAPSED_CARD_COUNT = 4;

export default function CardSection({ groups, tier }) {
  const navigation = useNavigation();
  const { openInviteSheet } = useInviteSheet();
  const cardExport = useCardExport();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_CARD_COUNT);

  return (
    <>
      <SectionTitle title="Your cards" />
      <RowGroup>
        {groups.length === 0 && (
          <SettingsRow
            icon="card-plus-outline"
            label="Create a group"
            description="You get a card for each group you’re in"
            onPress={() => navigation.navigate("CreateGroup")}
          />
        )}
        {visibleGroups.map((group) => (
          <CardRow
            key={group.id}
            group={group}
            tier={tier}
            isAdding={cardExport.pendingJob?.groupId === group.id}
            onAddToWallet={() => cardExport.exportCard({ groupId: group.id, format: "pass" })}
          />
        ))}
        {visibleGroups.length < groups.length && (
          <SettingsRow label={`See all ${groups.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
      {groups.length > 0 && (
        <Button
          variant="outline"
          size="medium"
          icon="account-plus-outline"
          label="Invite someone"
          onPress={() => openInviteSheet()}
        />
      )}
      <CardExportDialog cardExport={cardExport} />
    </>
  );
}
