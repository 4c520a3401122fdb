import { ApiError } from "../ApiError";
import {
  addInvite,
  getInviteUrl,
  getSendTimes,
  publishGroupChange,
  requireAdmin,
} from "../groupRecords";
import {
  findById,
  findMembership,
  listMemberships,
  requireMembership,
  toSinglePage,
} from "../queries";
import { addMember, getTimestamp } from "../records";
import { serializeGroup, serializePerson } from "../serializers";

export const createInitialState = () => ({ invites: [] });

function serializeInvite(state, { groupId, inviterId, token, ...fields }) {
  return { ...fields, invitedBy: serializePerson(state, inviterId) };
}

function serializeInviteLink(state, invite) {
  return { ...serializeInvite(state, invite), token: invite.token, url: getInviteUrl(invite) };
}

function requireInvite(state, matchesInvite) {
  const invite = state.invites.find(matchesInvite);
  if (!invite) throw new ApiError(404, "invite_not_found", "Invite no longer valid");
  return invite;
}

function requireInviter(state, groupId, viewer) {
  requireMembership(state, groupId, viewer);
  if (findById(state.groups, groupId).invitesAdminOnly) requireAdmin(state, groupId, viewer);
}

/** Only the real server also checks removals and role changes since the invite's creation. */
function findReusableInvite(state, groupId, inviter) {
  return state.invites
    .filter((invite) => invite.groupId === groupId && invite.inviterId === inviter.id)
    .findLast((invite) => invite.state === "pending" && invite.reusable && !invite.email);
}

function renewInvite(invite) {
  return Object.assign(invite, getSendTimes(), { sentCount: invite.sentCount + 1 });
}

export const publicRoutes = {
  "GET /invites/{token}": ({ state, params }) => {
    const invite = requireInvite(state, ({ token }) => token === params.token);
    const isPending = invite.state === "pending";
    return {
      state: invite.state,
      groupName: isPending ? findById(state.groups, invite.groupId).name : null,
      inviter: isPending ? serializePerson(state, invite.inviterId) : null,
      memberCount: isPending ? listMemberships(state, invite.groupId).length : null,
    };
  },
};

export const routes = {
  "POST /invites": ({ state, viewer, body: { groupId, reusePending, ...fields } }) => {
    requireInviter(state, groupId, viewer);
    const shouldReuse = reusePending && fields.reusable && !fields.email;
    const pendingInvite = shouldReuse && findReusableInvite(state, groupId, viewer);
    const invite = pendingInvite
      ? renewInvite(pendingInvite)
      : addInvite(state, { group: { id: groupId }, inviter: viewer, ...fields });
    publishGroupChange(state, groupId);
    return serializeInviteLink(state, invite);
  },

  "POST /invites/{token}/accept": ({ state, viewer, params }) => {
    const invite = requireInvite(state, ({ token }) => token === params.token);
    const { groupId } = invite;
    if (!findMembership(state, groupId, viewer.id)) {
      if (invite.state !== "pending") {
        throw new ApiError(409, "invite_not_valid", "Invite no longer valid");
      }
      addMember(state, { id: groupId }, viewer);
      invite.joinCount += 1;
      invite.state = invite.reusable ? "pending" : "accepted";
      state.events.publish([viewer.id], { type: "group_added", groupId });
      publishGroupChange(state, groupId);
    }
    return serializeGroup(state, findMembership(state, groupId, viewer.id));
  },

  "GET /groups/{groupId}/invites": ({ state, viewer, params }) => {
    requireMembership(state, params.groupId, viewer);
    return toSinglePage(
      state.invites
        .filter((invite) => invite.groupId === params.groupId && invite.state === "pending")
        .map((invite) => serializeInvite(state, invite)),
    );
  },

  "POST /groups/{groupId}/invites/{inviteId}/resend": ({ state, viewer, params }) => {
    requireInviter(state, params.groupId, viewer);
    const invite = requireInvite(state, ({ id }) => id === params.inviteId);
    if (invite.canResendAt > getTimestamp()) {
      throw new ApiError(429, "resend_too_soon", "You can resend an invite once an hour.");
    }
    publishGroupChange(state, params.groupId);
    return serializeInviteLink(state, renewInvite(invite));
  },

  "POST /groups/{groupId}/invites/{inviteId}/cancel": ({ state, viewer, params }) => {
    requireMembership(state, params.groupId, viewer);
    const invite = requireInvite(state, ({ id }) => id === params.inviteId);
    invite.state = "cancelled";
    publishGroupChange(state, params.groupId);
    return serializeInvite(state, invite);
  },
};
