import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Button from "../../Components/Button/Button";
import EmptyState from "../../Components/EmptyState/EmptyState";
import GiftReason from "../../Components/GiftReason/GiftReason";
import Header from "../../Components/Header/Header";
import Icon from "../../Components/Icon/Icon";
import IconButton from "../../Components/IconButton/IconButton";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import SpringPressable from "../../Components/SpringPressable/SpringPressable";
import Ticket, { TicketRow } from "../../Components/Ticket/Ticket";
import { useCopyReference } from "../../Hooks/Feed/useCopyReference";
import { useGiftCardProps } from "../../Hooks/Feed/useGiftCardProps";
import { useGiftDetails } from "../../Hooks/Feed/useGiftDetails";
import { useGroup } from "../../Hooks/Groups/useGroup";
import { useAdapters } from "../../Hooks/Shared/useAdapters";
import { formatAmount } from "../../Utils/amounts";
import { formatDateTime } from "../../Utils/dates";
import { canAddGift, formatShareText } from "../../Utils/gifts";
import { getShortName } from "../../Utils/names";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";
import useStyles from "./GiftDetailsStyles";
import Reactors from "./Reactors";

const TITLE = "Thanks";

function Participant({ caption, person, onPress }) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={`${caption} ${person.displayName}`}
      onPress={() => onPress(person)}
      style={styles.participant}
    >
      <Avatar person={person} size={56} />
      <AppText variant="label" color="primary" align="center">
        {person.displayName}
      </AppText>
    </SpringPressable>
  );
}

function LoadedGift({ query, navigation }) {
  const styles = useStyles();
  const gift = query.data;
  const { groupId } = gift;
  const { sharing } = useAdapters();
  const { group } = useGroup(groupId);
  const { viewerId, blockedUserIds, formerRecipientIds, onAddYours, onPressTag, onReact } =
    useGiftCardProps(groupId);
  const copyReference = useCopyReference();
  const openMember = (person) => navigation.push("Member", { groupId, userId: person.id });

  const shareButton = (
    <IconButton
      icon="share-variant-outline"
      label="Share"
      variant="onNavy"
      onPress={() => sharing.shareText(formatShareText(gift, blockedUserIds))}
    />
  );
  const addButton = (
    <OnlineButton
      variant="gold"
      icon="gift-outline"
      label={`Add yours for ${getShortName(gift.toUser, { sharedFirstNames: group?.sharedFirstNames })}`}
      onPress={() => onAddYours(gift)}
    />
  );
  const summary = (
    <>
      <View style={styles.participants}>
        <Participant caption="From" person={gift.fromUser} onPress={openMember} />
        <Icon name="arrow-right" color="textSecondary" style={styles.arrow} />
        <Participant caption="To" person={gift.toUser} onPress={openMember} />
      </View>
      <AppText variant="display" color="primary">
        {formatAmount(gift.amount)}
      </AppText>
      <GiftReason
        gift={gift}
        blockedUserIds={blockedUserIds}
        onPressTag={onPressTag}
        align="center"
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={TITLE}
          subtitle={group?.name}
          onBack={navigation.goBack}
          actions={shareButton}
        />
      }
      footer={canAddGift(gift, { viewerId, formerRecipientIds }) && addButton}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
    >
      <QueryContent query={query} />
      <Ticket summary={summary}>
        <TicketRow label="Reference" value={gift.ref} onCopy={() => copyReference(gift)} />
        <TicketRow label="Sent" value={formatDateTime(gift.createdAt)} />
        {gift.requestId && <TicketRow label="Kind" value="Paid request" />}
      </Ticket>
      <Reactors gift={gift} viewerId={viewerId} onReact={onReact} onOpenMember={openMember} />
      {gift.fromUser.id !== viewerId && (
        <Button
          variant="destructiveText"
          icon="flag-outline"
          label="Report this gift"
          onPress={() =>
            navigation.navigate("Report", { groupId, targetType: "gift", targetId: gift.id })
          }
        />
      )}
    </Screen>
  );
}

export default function GiftDetails({ navigation, route }) {
  const query = useGiftDetails(route.params.giftId);
  if (query.data) return <LoadedGift query={query} navigation={navigation} />;

  return (
    <Screen header={<Header title={TITLE} onBack={navigation.goBack} />}>
      {query.isMissing ? (
        <EmptyState
          icon="gift-off-outline"
          title="This gift isn’t available"
          message="Its group was deleted, or you’re no longer a member."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryContent query={query} skeleton={<SkeletonList count={2} />} />
      )}
    </Screen>
  );
}
