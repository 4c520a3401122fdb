import { useFormik } from "formik";
import { object } from "yup";

import { useUpdateMeMutation } from "../../Services/profileService";
import { getErrorMessage } from "../../Utils/errors";
import { normalizeText } from "../../Utils/text";
import { displayNameSchema } from "../../Utils/validation";
import { useMe } from "../Shared/useMe";

const FORM_SCHEMA = object({ displayName: displayNameSchema });

export function useDisplayNameForm() {
  const me = useMe();
  const [updateMe, { error, isSuccess, reset }] = useUpdateMeMutation();
  const savedName = me.needsDisplayName ? "" : me.displayName;

  const form = useFormik({
    initialValues: { displayName: savedName },
    validationSchema: FORM_SCHEMA,
    onSubmit: (values) => updateMe(FORM_SCHEMA.cast(values)),
  });
  const { displayName } = form.values;

  function changeDisplayName(text) {
    if (error) reset();
    form.setFieldValue("displayName", text);
  }

  const validationMessage =
    form.submitCount > 0 || displayName.trim() ? form.errors.displayName : undefined;

  return {
    displayName,
    errorMessage: error ? getErrorMessage(error) : validationMessage,
    hasUnsavedChange: !isSuccess && normalizeText(displayName) !== savedName,
    isSubmitting: form.isSubmitting,
    isSaved: isSuccess,
    changeDisplayName,
    submitForm: () => form.isSubmitting || form.submitForm(),
  };
}
