import AppText from "../../Components/AppText/AppText";
import AvatarStack from "../../Components/AvatarStack/AvatarStack";
import Button from "../../Components/Button/Button";
import CoinBurst from "../../Components/CoinBurst/CoinBurst";
import Screen from "../../Components/Screen/Screen";
import Ticket, { TicketRow } from "../../Components/Ticket/Ticket";
import { useCopyReference } from "../../Hooks/Feed/useCopyReference";
import { useGroup } from "../../Hooks/Groups/useGroup";
import { formatAmount } from "../../Utils/amounts";
import { getShortName } from "../../Utils/names";
import { removeBlankLines } from "../../Utils/text";
import { useAnnouncement } from "../../Utils/useAnnouncement";
import useStyles from "./ReceiptStyles";

const MAX_AVATAR_COUNT = 5;

/** `pointsEarned` is absent when the gift was confirmed by looking up its idempotency key. */
export default function Receipt({ navigation, route }) {
  const styles = useStyles();
  const { groupId, gifts, pointsEarned } = route.params;
  const { group } = useGroup(groupId);
  const copyReference = useCopyReference();
  const [{ amount, reason, fromUser, toUser }] = gifts;
  const isBatch = gifts.length > 1;
  const people = [fromUser, ...gifts.map((gift) => gift.toUser)];
  useAnnouncement("Thanks sent");

  const summary = (
    <>
      <AvatarStack people={people.slice(0, MAX_AVATAR_COUNT)} size={52} />
      <AppText variant="display" color="primary">
        {formatAmount(amount)}
      </AppText>
      <AppText variant="subheading" align="center" style={styles.recipient}>
        {isBatch ? `each to ${gifts.length} people` : `to ${toUser.displayName}`}
      </AppText>
      <AppText variant="bodyLarge" align="center" numberOfLines={3}>
        “{removeBlankLines(reason)}”
      </AppText>
    </>
  );

  // The last button lies where Give's confirm was, so a double tap must not start another gift.
  const footer = (
    <>
      {group?.givingBalance > 0 && (
        <Button
          variant="onNavy"
          label="Thank someone else"
          onPress={() => navigation.replace("Give", { groupId })}
        />
      )}
      <Button
        variant="gold"
        label="Back to the feed"
        onPress={() => navigation.popTo("GroupFeed", { groupId })}
      />
    </>
  );

  return (
    <Screen tone="navy" centered footer={footer}>
      <CoinBurst icon="check-bold" />
      <AppText role="heading" variant="title" color="onNavy" align="center">
        Thanks sent
      </AppText>
      <Ticket summary={summary} style={styles.ticket}>
        {gifts.map((gift) => {
          const name = getShortName(gift.toUser, { sharedFirstNames: group?.sharedFirstNames });
          const labels = isBatch
            ? { label: name, copyLabel: `Copy reference for ${name}` }
            : { label: "Reference" };
          return (
            <TicketRow
              key={gift.id}
              {...labels}
              value={gift.ref}
              onCopy={() => copyReference(gift)}
            />
          );
        })}
        {group && <TicketRow label="Group" value={group.name} />}
        {group && <TicketRow label="Left to give" value={formatAmount(group.givingBalance)} />}
        {pointsEarned > 0 && (
          <TicketRow label="Status points" value={`+${pointsEarned}`} color="success" />
        )}
      </Ticket>
    </Screen>
  );
}
