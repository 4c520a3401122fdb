import { randomUUID } from "node:crypto";

import { endMembership, publishGroupChange, requireAdmin } from "../groupRecords";
import {
  findById,
  findMembership,
  publishToGroup,
  requireMembership,
  toSinglePage,
} from "../queries";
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
    const sameReport = state.reports
      .filter((report) => report.state === "open" && report.reporterId === viewer.id)
      .filter((report) => report.groupId === body.groupId && report.targetId === body.targetId)
      .find((report) => report.comment === (body.comment || null));
    if (sameReport) return serializeReport(state, sameReport);

    const target = findById([...state.gifts, ...state.requests], body.targetId);
    state.reports.unshift({
      id: randomUUID(),
      reporterId: viewer.id,
      reportedUserId: target?.fromUserId ?? body.targetId,
      reason: target?.reason ?? null,
      state: "open",
      createdAt: getTimestamp(),
      ...body,
      comment: body.comment || null,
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
      const membership = findMembership(state, groupId, report.reportedUserId);
      if (membership) endMembership(state, membership, "removed");
    }
    if (body.action !== "dismiss") report.state = "resolved";
    else if (report.state === "open") report.state = "dismissed";
    return serializeReport(state, report);
  },
};
