import { useState } from "react";

import {
  useCreateRequestMutation,
  useGetRequestsInfiniteQuery,
} from "../../Services/requestService";
import { isUnanswered } from "../../Utils/errors";

function isSameRequest(request, { groupId, toUserId, amount, reason }) {
  return (
    request.groupId === groupId &&
    request.toUser.id === toUserId &&
    request.amount === amount &&
    request.reason === reason
  );
}

/** Creates a request for Nods. `createdRequest` is set once the server is known to have it. */
export function useRequestSubmission() {
  const outgoingQuery = useGetRequestsInfiniteQuery("outgoing");
  const [initialRequests] = useState(outgoingQuery.data?.pages[0].items ?? []);
  const [createRequest, creation] = useCreateRequestMutation();
  const [outcome, setOutcome] = useState({});

  /** A call that got no response may have committed, and a retry must not ask a second time. */
  async function findCommittedRequest(body) {
    if (!isUnanswered(creation.error)) return undefined;
    const { pages } = await outgoingQuery.refetch().unwrap();
    return pages[0].items.find(
      (request) =>
        isSameRequest(request, body) && !initialRequests.some(({ id }) => id === request.id),
    );
  }

  async function submit(body) {
    setOutcome({ isSending: true });
    try {
      const createdRequest =
        (await findCommittedRequest(body)) ?? (await createRequest(body).unwrap());
      setOutcome({ createdRequest });
    } catch (error) {
      setOutcome({ error });
    }
  }

  return { ...outcome, submit };
}
