import { randomUUID } from "node:crypto";

import { endMembership, publishGroupChange, requireAdmin } from "../groupRecords";
import { findById, publishToGroup, requireMembership, toSinglePage } from "../queries";
import { getTimestamp } from "../records";
import { serializePerson } from "../serializers";

export const createInitialState = () => ({ reports: [] });

function serializeReport(state, { groupId, reporterId, reportedUserId, ...fields }) {
  return {
    ...fields,
    reporter: serializePerson(state, reporterId),
    reportedUser: serializePerson(state, reportedUserId),
  };
}

export const routes = {
  "POST /reports": ({ state, viewer, body }) => {
    requireMembership(state, body.groupId, viewer);
    const target = findById([...state.gifts, ...state.requests], body.targetId);
    state.reports.unshift({
      id: randomUUID(),
      reporterId: viewer.id,
      reportedUserId: target?.fromUserId ?? body.targetId,
      reason: target?.reason ?? null,
      comment: null,
      state: "open",
      createdAt: getTimestamp(),
      ...body,
    });
    publishGroupChange(state, body.groupId);
    return serializeReport(state, state.reports[0]);
  },

  "GET /groups/{groupId}/reports": ({ state, viewer, params }) => {
    requireAdmin(state, params.groupId, viewer);
    return toSinglePage(
      state.reports
        .filter(({ groupId }) => groupId === params.groupId)
        .map((report) => serializeReport(state, report)),
    );
  },

  "POST /groups/{groupId}/reports/{reportId}/resolve": ({ state, viewer, params, body }) => {
    const { groupId, reportId } = params;
    requireAdmin(state, groupId, viewer);
    const report = findById(state.reports, reportId);
    if (body.action === "hide_gift") {
      findById(state.gifts, report.targetId).isHidden = true;
      publishToGroup(state, groupId, { type: "gift_hidden", giftId: report.targetId });
    }
    if (body.action === "remove_member") {
      const membership = requireMembership(state, groupId, { id: report.reportedUserId });
      endMembership(state, membership, "removed");
    }
    report.state = body.action === "dismiss" ? "dismissed" : "resolved";
    return serializeReport(state, report);
  },
};
