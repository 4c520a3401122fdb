"""Random histories through the HTTP API, checked by the audit and by a model of the balances."""

from zoneinfo import ZoneInfo

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
)

from nods.audit.checks import run_checks
from tests import actions
from tests.audit.model import ModelGroup, ModelMembership
from tests.helpers import START_TIME, delete_all_rows, get_json

USER_COUNT = 4
TIME_ZONES = ["UTC", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kolkata"]
CLIENT_ERROR_STATUS_CODES = {403, 404, 409, 422}

indexes = st.integers(0, 11)
party_indexes = st.tuples(indexes, indexes, indexes)
amounts = st.sampled_from([1, 5, 9, 10, 15, 20, 21, 100])
gift_lists = st.lists(st.tuples(party_indexes, amounts), min_size=2, max_size=5)


def select_item(items, index):
    return items[index % len(items)]


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, api):
        super().__init__()
        delete_all_rows(api.connection)
        api.clock.fixed_time = START_TIME
        self.api = api
        self.rejected_actions = []
        self.users = [api.create_user() for _ in range(USER_COUNT)]
        self.groups = []
        self.requests = []
        self.has_deleted_account = False

    def record_outcome(self, action_name, response):
        assert response.is_success or response.status_code in CLIENT_ERROR_STATUS_CODES, (
            response.text
        )
        if not response.is_success:
            self.rejected_actions.append(action_name)
        return response.is_success

    def get_today(self, group):
        return self.api.clock.now().astimezone(ZoneInfo(group.time_zone)).date()

    def read_balances(self, group, user):
        return group.memberships[user.id].read_balances(self.get_today(group))

    def list_members(self, group):
        return [user for user in self.users if group.is_member(user)]

    def select_parties(self, group_index, actor_index, other_index):
        """Return a group, one of its members, and any other user."""
        group = select_item(self.groups, group_index)
        actor = select_item(self.list_members(group), actor_index)
        other_users = [user for user in self.users if user is not actor]
        return group, actor, select_item(other_users, other_index)

    def apply_gift(self, group, giver, recipient, amount):
        group.memberships[giver.id].store_allowance(self.get_today(group))
        group.memberships[giver.id].giving_balance -= amount
        group.memberships[recipient.id].received_balance += amount

    def apply_departure(self, user, groups):
        for group in groups:
            if group.is_member(user):
                group.memberships[user.id].store_allowance(self.get_today(group))
                group.memberships[user.id].is_active = False
        self.groups = [group for group in self.groups if self.list_members(group)]

    @initialize(time_zone=st.sampled_from(TIME_ZONES), gifts=gift_lists)
    def create_first_groups(self, time_zone, gifts):
        self.create_group(0, time_zone)
        self.create_group(1, "UTC")
        self.send_gifts(gifts)
        self.create_request((0, 0, 0), 5)
        self.create_request((0, 1, 1), 15)

    @precondition(lambda self: len(self.groups) < 3)
    @rule(user_index=indexes, time_zone=st.sampled_from(TIME_ZONES))
    def create_group(self, user_index, time_zone):
        members = [select_item(self.users, user_index + offset) for offset in range(3)]
        group = ModelGroup(self.api.create_group(*members, time_zone=time_zone), time_zone)
        group.memberships = {user.id: ModelMembership(self.get_today(group)) for user in members}
        self.groups.append(group)

    @precondition(lambda self: self.groups)
    @rule(parties=party_indexes)
    def join_group(self, parties):
        group, inviter, user = self.select_parties(*parties)
        self.api.clock.advance(seconds=1)
        response = actions.accept_invite(user, actions.create_invite(inviter, group.id))
        if self.record_outcome("join", response) and not group.is_member(user):
            membership = group.memberships.setdefault(
                user.id, ModelMembership(self.get_today(group))
            )
            membership.credited_through = max(membership.credited_through, self.get_today(group))
            membership.is_active = True

    @precondition(lambda self: self.groups)
    @rule(parties=party_indexes, is_leaving=st.booleans())
    def end_membership(self, parties, is_leaving):
        group, actor, other_user = self.select_parties(*parties)
        user = actor if is_leaving else other_user
        response = actions.remove_member(actor, group.id, user)
        if self.record_outcome("leave" if user is actor else "remove", response):
            self.apply_departure(user, [group])

    @precondition(lambda self: self.groups)
    @rule(parties=party_indexes, role=st.sampled_from(["admin", "member"]))
    def set_role(self, parties, role):
        group, actor, user = self.select_parties(*parties)
        self.record_outcome("set_role", actions.set_role(actor, group.id, user, role))

    @precondition(lambda self: self.groups)
    @rule(gifts=gift_lists)
    def send_gifts(self, gifts):
        for parties, amount in gifts:
            self.send_gift(parties, amount)

    def send_gift(self, parties, amount):
        group, giver, recipient = self.select_parties(*parties)
        giving_balance, _ = self.read_balances(group, giver)
        is_allowed = group.is_member(recipient) and amount <= giving_balance
        assert self.record_outcome("give", giver.give(group.id, recipient, amount)) == is_allowed
        if is_allowed:
            self.apply_gift(group, giver, recipient, amount)

    @precondition(lambda self: self.groups)
    @rule(parties=party_indexes, amount=amounts)
    def create_request(self, parties, amount):
        group, asker, payer = self.select_parties(*parties)
        response = actions.send_request(asker, group.id, payer, amount)
        if self.record_outcome("request", response):
            self.requests.insert(0, (response.json(), group, asker, payer))

    @precondition(lambda self: self.requests)
    @rule(request_index=indexes)
    def pay_request(self, request_index):
        request, group, asker, payer = select_item(self.requests, request_index)
        if self.record_outcome("pay", actions.pay_request(payer, request)):
            self.apply_gift(group, payer, asker, request["amount"])

    @precondition(lambda self: self.requests)
    @rule(request_index=indexes, is_declined=st.booleans())
    def close_request(self, request_index, is_declined):
        request, _, asker, payer = select_item(self.requests, request_index)
        if is_declined:
            self.record_outcome("decline", actions.decline_request(payer, request))
        else:
            self.record_outcome("cancel", actions.cancel_request(asker, request))

    @precondition(lambda self: self.groups)
    @rule(group_index=indexes, actor_index=indexes, time_zone=st.sampled_from(TIME_ZONES))
    def change_time_zone(self, group_index, actor_index, time_zone):
        group, actor, _ = self.select_parties(group_index, actor_index, 0)
        response = actor.patch(f"/groups/{group.id}", json={"timeZone": time_zone})
        if self.record_outcome("change_time_zone", response) and time_zone != group.time_zone:
            for user in self.list_members(group):
                group.memberships[user.id].store_allowance(self.get_today(group))
            group.time_zone = time_zone

    @precondition(lambda self: self.groups)
    @rule(group_index=indexes, actor_index=indexes)
    def delete_group(self, group_index, actor_index):
        group, actor, _ = self.select_parties(group_index, actor_index, 0)
        if self.record_outcome("delete_group", actions.delete_group(actor, group.id)):
            self.groups.remove(group)

    # Once per history, or deletions would disable the rules that need a populated group.
    @precondition(lambda self: not self.has_deleted_account)
    @rule(user_index=indexes)
    def replace_account(self, user_index):
        self.has_deleted_account = True
        user = select_item(self.users, user_index)
        assert self.record_outcome("delete_account", user.delete("/me"))
        self.apply_departure(user, self.groups)
        self.users[self.users.index(user)] = self.api.create_user(email=user.email)
        self.requests = [entry for entry in self.requests if user not in entry]

    @rule(hours=st.sampled_from([1, 11, 24, 24 * 3, 24 * 8, 24 * 40]))
    def advance_clock(self, hours):
        self.api.clock.advance(hours=hours)
        for user in self.users:
            user.token = self.api.start_session(user.id).token

    @rule(hours=st.sampled_from([1, 24, 24 * 3, 24 * 10]))
    def set_clock_back(self, hours):
        self.api.clock.advance(hours=-hours)

    @invariant()
    def check_audit(self):
        assert run_checks(self.api.connection) == []

    @invariant()
    def check_balances(self):
        for user in self.users:
            expected_balances = {
                group.id: self.read_balances(group, user)
                for group in self.groups
                if group.is_member(user)
            }
            assert expected_balances == {
                group["id"]: (group["givingBalance"], group["receivedBalance"])
                for group in get_json(user.get("/groups"))["items"]
            }
