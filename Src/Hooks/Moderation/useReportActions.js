import { useDispatch } from "react-redux";

import { markGiftHidden } from "../../Services/giftCache";
import { useResolveReportMutation } from "../../Services/reportService";
import { createRemovalConfirmation } from "../../Utils/memberConfirmations";
import { useConfirmation } from "../Shared/useConfirmation";

/** The three ways for an admin to settle a report. Each takes the report and confirms first. */
export function useReportActions(groupId) {
  const dispatch = useDispatch();
  const [resolveReport] = useResolveReportMutation();
  const { confirm, dialogProps } = useConfirmation();
  const resolve = (report, action) =>
    resolveReport({ groupId, reportId: report.id, action }).unwrap();

  return {
    dialogProps,
    confirmDismiss: (report) =>
      confirm({
        icon: "flag-off-outline",
        title: "Dismiss this report?",
        message: "Nothing else changes, and the report can’t be reopened.",
        confirmLabel: "Dismiss report",
        perform: () => resolve(report, "dismiss"),
        successMessage: "Report dismissed",
      }),
    confirmHide: (report) =>
      confirm({
        icon: "eye-off-outline",
        title: "Hide this reason?",
        message: "The gift stays in the feed, with its reason behind “Hidden by an admin · Show”.",
        confirmLabel: "Hide for everyone",
        async perform() {
          await resolve(report, "hide_gift");
          dispatch(markGiftHidden({ groupId, giftId: report.targetId }));
        },
        successMessage: "Reason hidden",
      }),
    confirmRemove: (report) =>
      confirm({
        ...createRemovalConfirmation(report.reportedUser),
        perform: () => resolve(report, "remove_member"),
      }),
  };
}
