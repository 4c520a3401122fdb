import { randomUUID } from "node:crypto";

const DAY_MS = 24 * 60 * 60 * 1000;
const REQUEST_LIFETIME_MS = 7 * DAY_MS;

export const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

export function createCoreState() {
  return {
    users: [],
    sessions: new Map(),
    groups: [],
    memberships: [],
    /** Oldest first. */
    gifts: [],
    /** Oldest first. */
    requests: [],
  };
}

function appendRecord(records, record) {
  records.push(record);
  return record;
}

/** Points and tier fields hold whatever a test sets: only the real server computes them. */
export function addUser(state, fields = {}) {
  return appendRecord(state.users, {
    id: randomUUID(),
    email: `member${state.users.length + 1}@example.com`,
    displayName: "New member",
    needsDisplayName: false,
    photoUrl: null,
    statusPoints: 0,
    tier: "Member",
    tierMinPoints: 0,
    nextTier: "Silver",
    nextTierPoints: 100,
    celebratedTier: fields.tier ?? "Member",
    appLock: false,
    blockedUserIds: [],
    ...fields,
  });
}

export function addSession(state, user) {
  const token = randomUUID();
  state.sessions.set(token, user.id);
  return token;
}

export function addMember(state, group, user, fields = {}) {
  return appendRecord(state.memberships, {
    groupId: group.id,
    userId: user.id,
    role: "member",
    state: "active",
    givingBalance: 20,
    receivedBalance: 0,
    isMuted: false,
    joinedAt: getTimestamp(),
    ...fields,
  });
}

/** The first of `members` (users) is the admin. */
export function addGroup(state, { members = [], ...fields } = {}) {
  const group = appendRecord(state.groups, {
    id: randomUUID(),
    name: "Harbour Café",
    timeZone: "Europe/London",
    leaderboardOn: false,
    invitesAdminOnly: false,
    firstWeekStart: "2026-06-01",
    today: "2027-01-12",
    dayEndsAt: getTimestamp(DAY_MS),
    nextAllowanceDate: "2027-01-13",
    nextAllowanceAmount: 20,
    ...fields,
  });
  members.forEach((user, index) =>
    addMember(state, group, user, { role: index === 0 ? "admin" : "member" }),
  );
  return group;
}

/** Stores a gift as history: no balance changes and no event is published. */
export function addGift(state, { group, fromUser, toUser, ...fields }) {
  return appendRecord(state.gifts, {
    id: randomUUID(),
    ref: `G-${String(state.gifts.length + 1).padStart(8, "0")}`,
    groupId: group.id,
    fromUserId: fromUser.id,
    toUserId: toUser.id,
    amount: 10,
    reason: "Covered my shift",
    requestId: null,
    isHidden: false,
    createdAt: getTimestamp(),
    /** Items are `{emoji, userId}`. */
    reactions: [],
    ...fields,
  });
}

/** `fromUser` asks and `toUser` pays. */
export function addRequest(state, { group, fromUser, toUser, ...fields }) {
  return appendRecord(state.requests, {
    id: randomUUID(),
    groupId: group.id,
    fromUserId: fromUser.id,
    toUserId: toUser.id,
    amount: 10,
    reason: "Descaled the coffee machine",
    state: "open",
    giftId: null,
    createdAt: getTimestamp(),
    expiresAt: getTimestamp(REQUEST_LIFETIME_MS),
    resolvedAt: null,
    ...fields,
  });
}
