import { formatAmount } from "./amounts";
import { formatAllowanceDay } from "./dates";
import { getShortName } from "./names";
import { amountSchema, getValidationError, LIMITS, reasonSchema } from "./validation";

const CLOSED_REQUEST_MESSAGES = {
  paid: "You’ve already paid this request.",
  declined: "You declined this request.",
  cancelled: "This request was cancelled.",
  expired: "This request has expired.",
};

function describeBalance(group) {
  const balanceText = `You have ${formatAmount(group.givingBalance)} to give.`;
  if (group.nextAllowanceAmount === 0) return balanceText;
  return `${balanceText} ${formatAmount(group.nextAllowanceAmount)} more ${formatAllowanceDay(group)}.`;
}

/** The most that each of `recipientCount` people can be given, or asked for. */
export function getMaxAmount({ mode, group, recipientCount }) {
  if (mode === "request") return LIMITS.amount.max;
  return Math.min(LIMITS.amount.max, Math.floor(group.givingBalance / Math.max(1, recipientCount)));
}

/**
 * `mode` is "gift", "request" or "pay". Returns each field's error and `blocker`, the sentence that
 * says why the form cannot be sent; `blocker` is undefined when it can.
 */
export function validateGiveForm({ mode, group, request, recipients, amount, reason, isOnline }) {
  const rangeError = getValidationError(amountSchema, amount);
  const isOverBalance =
    !rangeError && amount > getMaxAmount({ mode, group, recipientCount: recipients.length });
  const reasonError = getValidationError(reasonSchema, reason);

  const blocker = [
    !isOnline && "Needs a connection",
    request && CLOSED_REQUEST_MESSAGES[request.state],
    isOverBalance && group.givingBalance === 0 && "You have nothing left to give for now.",
    isOverBalance && "That’s more than you have to give.",
    recipients.length === 0 && (mode === "request" ? "Choose who to ask." : "Choose who to thank."),
    rangeError && "Choose an amount.",
    reasonError && (reason.trim() ? "Check what you wrote." : "Say what it’s for."),
  ].find(Boolean);

  return { amountError: isOverBalance ? describeBalance(group) : rangeError, reasonError, blocker };
}

export function describeRecipients(recipients, sharedFirstNames) {
  return recipients.length === 1
    ? getShortName(recipients[0], { sharedFirstNames })
    : `${recipients.length} people`;
}

export function getConfirmLabel({ mode, group, recipients, amount }) {
  const verb = { gift: "Give", request: "Request", pay: "Pay" }[mode];
  const action = amount > 0 ? `${verb} ${formatAmount(amount)}` : verb;
  if (recipients.length === 0) return action;
  const preposition = mode === "request" ? "from" : recipients.length > 1 ? "each to" : "to";
  return `${action} ${preposition} ${describeRecipients(recipients, group.sharedFirstNames)}`;
}

/** Most recently thanked first. The sort is stable, so the rest keep the server's order by name. */
export function sortByLastThanked(members) {
  const getThankedTime = ({ lastThankedAt }) => (lastThankedAt ? Date.parse(lastThankedAt) : 0);
  return [...members].sort((first, second) => getThankedTime(second) - getThankedTime(first));
}
