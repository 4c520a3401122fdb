import { useFormik } from "formik";
import { object } from "yup";

import { getErrorMessage } from "../../Utils/errors";

/**
 * A form of one text field. `save` receives the text as `schema` casts it, and may reject with an
 * `ApiError`, which becomes `error` until the text changes. `errorMessage` is either kind of failure.
 */
export function useTextForm({ schema, save, initialText = "", validatesWhileTyping = false }) {
  const form = useFormik({
    initialValues: { text: initialText },
    initialStatus: {},
    validationSchema: object({ text: schema }),
    async onSubmit(values, { setStatus }) {
      setStatus({});
      try {
        await save(schema.cast(values.text));
        setStatus({ isSaved: true });
      } catch (error) {
        setStatus({ error });
      }
    },
  });
  const { text } = form.values;
  const { error, isSaved = false } = form.status;
  const isValidationShown = form.submitCount > 0 || (validatesWhileTyping && text.trim() !== "");
  const validationMessage = isValidationShown ? form.errors.text : undefined;

  return {
    text,
    validationMessage,
    error,
    errorMessage: error ? getErrorMessage(error) : validationMessage,
    isSubmitting: form.isSubmitting,
    isSaved,
    changeText(newText) {
      if (error) form.setStatus({});
      form.setFieldValue("text", newText);
    },
    submit() {
      if (!form.isSubmitting) form.submitForm();
    },
  };
}
