import { addGiftToCache } from "../Services/giftCache";
import { giftService } from "../Services/giftService";
import { updateCachedGroup } from "../Services/groupService";
import { flushPersistedState } from "./flushPersistedState";
import { submissionSettled, submissionStarted } from "./pendingGiftSlice";

/**
 * Each thunk resolves to `{receipt}` once the gift is known to exist, and otherwise to `{error?}`.
 * The submission stays pending for as long as its outcome is unknown.
 */

const { endpoints, util } = giftService;

// The server answers these before it reads the key, so they say nothing about an earlier attempt.
const STATUSES_BEFORE_KEY_CHECK = [401, 429];

function isRejection({ status }) {
  return status >= 400 && status < 500;
}

function settleSubmission({ idempotencyKey, groupId, requestId }) {
  return (dispatch) => {
    dispatch(submissionSettled(idempotencyKey));
    const tags = ["Groups", "Me", { type: "Members", id: groupId }];
    dispatch(util.invalidateTags(requestId ? [...tags, "Requests"] : tags));
  };
}

function completeSubmission(submission, { gifts, givingBalance, pointsEarned }) {
  return (dispatch) => {
    gifts.forEach((gift) => dispatch(addGiftToCache(gift)));
    dispatch(
      updateCachedGroup(submission.groupId, (group) => {
        group.givingBalance = givingBalance ?? group.givingBalance;
      }),
    );
    dispatch(settleSubmission(submission));
    return { receipt: { groupId: submission.groupId, gifts, pointsEarned } };
  };
}

export function sendSubmission(submission, { isRetry }) {
  return async (dispatch) => {
    const { data, error } = await dispatch(endpoints.sendGift.initiate(submission));
    if (data) return dispatch(completeSubmission(submission, data));

    const isInconclusive = isRetry && STATUSES_BEFORE_KEY_CHECK.includes(error.status);
    if (isRejection(error) && !isInconclusive) dispatch(settleSubmission(submission));
    return { error };
  };
}

/** Writes the body and a new idempotency key to storage, and only then sends them. */
export function startSubmission(senderId, body) {
  return async (dispatch, getState, { adapters }) => {
    const submission = { ...body, idempotencyKey: adapters.device.createUuid() };
    dispatch(submissionStarted({ senderId, submission }));
    await dispatch(flushPersistedState());
    return dispatch(sendSubmission(submission, { isRetry: false }));
  };
}

/** Asks the server whether the submission was committed. Sends no gift. */
export function lookUpSubmission(submission) {
  return async (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    const { data, error } = await dispatch(
      endpoints.findGiftsByKey.initiate(submission.idempotencyKey, options),
    );
    if (error) return { error };
    if (!data?.items.length) return {};
    return dispatch(completeSubmission(submission, { gifts: data.items }));
  };
}

/** Discards only a submission that the server does not have, so that no gift is entered twice. */
export function discardSubmission(submission) {
  return async (dispatch) => {
    const outcome = await dispatch(lookUpSubmission(submission));
    if (!outcome.receipt && !outcome.error) dispatch(settleSubmission(submission));
    return outcome;
  };
}
