import { useSetBlockMutation } from "../../Services/blockService";
import { formatDistinctName, getPersonId } from "../../Utils/names";

/** Returns builders of the `useConfirmation` options that block and unblock a person. */
export function useBlocking() {
  const [setBlock] = useSetBlockMutation();
  const saveBlock = (person, isBlocked) =>
    setBlock({ userId: getPersonId(person), isBlocked }).unwrap();

  return {
    createBlockConfirmation: (person) => ({
      icon: "account-cancel-outline",
      title: `Block ${formatDistinctName(person)}?`,
      message:
        "In every group, what they write is collapsed for you, and you get no requests or notifications from them. We don’t tell them.",
      confirmLabel: "Block",
      destructive: true,
      perform: () => saveBlock(person, true),
      successMessage: `${person.displayName} is blocked`,
    }),
    createUnblockConfirmation: (person) => ({
      icon: "account-check-outline",
      title: `Unblock ${formatDistinctName(person)}?`,
      message: "You’ll see what they write, and get their requests and notifications again.",
      confirmLabel: "Unblock",
      perform: () => saveBlock(person, false),
      successMessage: `${person.displayName} is unblocked`,
    }),
  };
}
