-- A consistent ledger, with a row in every table of revision 0001. Ann gave Bo 15N.
INSERT INTO users (
    id, email, display_name, needs_display_name, status_points, celebrated_tier, app_lock,
    notify_gift_received, notify_request_received, notify_request_declined, created_at
)
SELECT md5(name)::uuid, lower(name) || '@example.com', name, false, points, 'Member', false,
    true, true, true, '2027-01-06 09:00Z'
FROM (VALUES ('Ann', 3), ('Bo', 1)) AS person (name, points);

INSERT INTO auth_sessions (id, user_id, created_at, expires_at)
VALUES (md5('session')::uuid, md5('Ann')::uuid, '2027-01-06 09:00Z', '2027-04-06 09:00Z');

INSERT INTO challenges (
    id, purpose, email, client_address, is_known_address, code_hash, wrong_attempt_count, created_at
)
VALUES (
    md5('challenge')::uuid, 'sign_in', 'ann@example.com', '192.0.2.1', false, md5('code'), 0,
    '2027-01-06 08:59Z'
);

INSERT INTO known_addresses (user_id, client_address, last_used_at)
VALUES (md5('Ann')::uuid, '192.0.2.1', '2027-01-06 09:00Z');

INSERT INTO blocks (blocker_id, blocked_id, created_at)
VALUES (md5('Bo')::uuid, md5('Ann')::uuid, '2027-01-07 09:00Z');

INSERT INTO groups (id, name, time_zone, leaderboard_on, invites_admin_only, created_by, created_at)
VALUES (
    md5('group')::uuid, 'Harbour Café', 'Europe/London', true, false, md5('Ann')::uuid,
    '2027-01-06 09:00Z'
);

INSERT INTO memberships (
    group_id, user_id, role, giving_balance, received_balance, given_count, given_amount,
    received_count, state, is_muted, last_allowance_date, joined_at
)
SELECT md5('group')::uuid, member.*, 'active', false, '2027-01-06', '2027-01-06 09:00Z'
FROM (
    VALUES (md5('Ann')::uuid, 'admin', 5, 0, 1, 15, 0), (md5('Bo')::uuid, 'member', 20, 15, 0, 0, 1)
) AS member;

INSERT INTO allowance_credits (group_id, user_id, amount, allowance_date, created_at)
SELECT group_id, user_id, 20, last_allowance_date, joined_at FROM memberships;

INSERT INTO gifts (
    id, ref, group_id, from_user_id, to_user_id, amount, reason, search_text, created_at
)
VALUES (
    md5('gift')::uuid, 'G-7K2M9QXD', md5('group')::uuid, md5('Ann')::uuid, md5('Bo')::uuid, 15,
    'Covered my shift #Teamwork', 'covered my shift #teamwork', '2027-01-06 10:00Z'
);

INSERT INTO idempotency_keys (user_id, key, request_hash, gift_ids)
SELECT from_user_id, 'first-gift', md5('body'), ARRAY[id] FROM gifts;

INSERT INTO gift_tags (gift_id, folded_tag, tag, group_id, created_at)
SELECT id, 'teamwork', 'Teamwork', group_id, created_at FROM gifts;

INSERT INTO reactions (gift_id, emoji, user_id, created_at)
SELECT id, '🎉', to_user_id, created_at FROM gifts;

INSERT INTO hidden_gifts (gift_id, hidden_by, created_at)
SELECT id, from_user_id, created_at FROM gifts;
