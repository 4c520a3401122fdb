import { useCreateReportMutation } from "../../Services/reportService";
import { commentSchema } from "../../Utils/validation";
import { useTextForm } from "../Shared/useTextForm";

export function useReportForm({ groupId, targetType, targetId }) {
  const [createReport] = useCreateReportMutation();

  return useTextForm({
    schema: commentSchema,
    validatesWhileTyping: true,
    save: (comment) =>
      createReport({ groupId, targetType, targetId, comment: comment || undefined }).unwrap(),
  });
}
