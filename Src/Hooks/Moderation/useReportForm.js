import { useFormik } from "formik";
import { object } from "yup";

import { useCreateReportMutation } from "../../Services/reportService";
import { commentSchema } from "../../Utils/validation";

const REPORT_SCHEMA = object({ comment: commentSchema });

export function useReportForm({ groupId, targetType, targetId }) {
  const [createReport, { error, isSuccess }] = useCreateReportMutation();
  const form = useFormik({
    initialValues: { comment: "" },
    validationSchema: REPORT_SCHEMA,
    async onSubmit(values) {
      const comment = REPORT_SCHEMA.cast(values).comment || undefined;
      await createReport({ groupId, targetType, targetId, comment });
    },
  });

  return { form, error, isSent: isSuccess };
}
