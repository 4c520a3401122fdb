import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../Components/Button/Button";
import Chip from "../../Components/Chip/Chip";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useCardExport } from "../../Hooks/useCardExport";
import { useInviteSheet } from "../../Hooks/useInviteSheet";
import { formatAmount } from "../../Utils/amounts";
import CardExportDialog from "../CardExportDialog/CardExportDialog";

const COLLAPSED_CARD_COUNT = 4;

export default function CardSection({ groups }) {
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
        {visibleGroups.map(({ id: groupId, name, givingBalance, receivedBalance }) => (
          <SettingsRow
            key={groupId}
            label={name}
            description={`${formatAmount(givingBalance)} to give · ${formatAmount(receivedBalance)} received`}
            chevron={false}
            onPress={() => navigation.navigate("Card", { groupId })}
            trailing={
              <Chip
                accent
                icon="wallet-outline"
                label={cardExport.pendingJob?.groupId === groupId ? "Adding…" : "Add to Wallet"}
                aria-label={`Add to Wallet: ${name}`}
                onPress={() => cardExport.exportCard({ groupId, format: "pass" })}
              />
            }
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
