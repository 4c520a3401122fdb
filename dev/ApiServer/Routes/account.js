import { randomUUID } from "node:crypto";

import { ApiError } from "../ApiError";
import { findById, requireMembership } from "../queries";
import { addSession } from "../records";
import { PUBLIC_URL, serializeMe } from "../serializers";
import { revokeSessions } from "./auth";

/** `deviceCredentials` items are `{id, credential, userId}`. */
export const createInitialState = () => ({ deviceCredentials: [], hasPassCertificate: true });

export const publicRoutes = {
  "POST /auth/device-credentials/verify": ({ state, body }) => {
    const record = state.deviceCredentials.find(({ credential }) => credential === body.credential);
    if (!record) {
      throw new ApiError(401, "credential_not_valid", "Please sign in with your email.");
    }
    const user = findById(state.users, record.userId);
    return { token: addSession(state, user), user: serializeMe(user) };
  },

  "POST /auth/device-credentials/revoke": ({ state, body }) => {
    state.deviceCredentials = state.deviceCredentials.filter(({ id }) => id !== body.id);
  },
};

export const routes = {
  "POST /auth/device-credentials": ({ state, viewer }) => {
    const response = { id: randomUUID(), credential: randomUUID() };
    state.deviceCredentials.push({ ...response, userId: viewer.id });
    return response;
  },

  "DELETE /me": ({ state, viewer }) => {
    Object.assign(viewer, { displayName: "Deleted member", email: null, photoUrl: null });
    state.deviceCredentials = state.deviceCredentials.filter(({ userId }) => userId !== viewer.id);
    state.memberships
      .filter(({ userId }) => userId === viewer.id)
      .forEach((membership) => Object.assign(membership, { state: "left" }));
    revokeSessions(state, viewer);
  },

  "PUT /me/photo": ({ viewer, headers, rawBody }) => {
    const isMultipart = headers["content-type"].startsWith("multipart/form-data; boundary=");
    if (!isMultipart || !rawBody.includes('name="file"')) {
      throw new ApiError(422, "invalid_request", "The multipart field `file` is required.");
    }
    viewer.photoUrl = `${PUBLIC_URL}/photos/${randomUUID()}`;
    return { photoUrl: viewer.photoUrl };
  },

  "DELETE /me/photo": ({ viewer }) => {
    viewer.photoUrl = null;
    return { photoUrl: null };
  },

  "POST /groups/{groupId}/wallet-pass": ({ state, viewer, params }) => {
    requireMembership(state, params.groupId, viewer);
    const downloadUrl = `${PUBLIC_URL}/wallet/downloads/${randomUUID()}`;
    return {
      passUrl: state.hasPassCertificate ? `${downloadUrl}/card.pkpass` : null,
      imageUrl: `${downloadUrl}/card.png`,
    };
  },
};
