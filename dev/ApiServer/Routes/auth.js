import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "../ApiError";
import { findById } from "../queries";
import { addSession, addUser } from "../records";
import { PUBLIC_URL, serializeMe } from "../serializers";

/** `challenges` items are `{id, email, code, isUsed}`, oldest first. */
export const createInitialState = () => ({ challenges: [], resendAfterSeconds: 30 });

export const publicRoutes = {
  "GET /service-info": () => ({ publicUrl: PUBLIC_URL, contactEmail: "help@nods.example.com" }),

  "POST /auth/code": ({ state, body }) => {
    const challenge = {
      id: randomUUID(),
      email: body.email.trim().toLowerCase(),
      code: String(randomInt(100_000, 1_000_000)),
      isUsed: false,
    };
    state.challenges.push(challenge);
    const { resendAfterSeconds } = state;
    return { challengeId: challenge.id, resendAfterSeconds, expiresInSeconds: 600 };
  },

  "POST /auth/verify": ({ state, body }) => {
    const challenge = findById(state.challenges, body.challengeId);
    if (challenge.isUsed) {
      throw new ApiError(422, "code_expired", "That code has expired. Ask for a new one.");
    }
    if (challenge.code !== body.code.replaceAll(" ", "")) {
      throw new ApiError(422, "wrong_code", "That code isn’t right.");
    }
    challenge.isUsed = true;
    const user =
      state.users.find(({ email }) => email === challenge.email) ??
      addUser(state, { email: challenge.email, needsDisplayName: true });
    return { token: addSession(state, user), user: serializeMe(user) };
  },
};

export function revokeSessions(state, user) {
  for (const [token, userId] of state.sessions) {
    if (userId === user.id) {
      state.sessions.delete(token);
    }
  }
  state.events.closeRevokedSockets();
}

export const routes = {
  "POST /auth/sign-out": ({ state, token }) => {
    state.sessions.delete(token);
    state.events.closeRevokedSockets();
  },

  "POST /auth/sign-out-everywhere": ({ state, viewer }) => {
    revokeSessions(state, viewer);
  },
};
