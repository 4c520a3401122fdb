import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { object } from "yup";

import { useRequestCodeMutation } from "../../Services/authService";
import { getErrorMessage } from "../../Utils/errors";
import { emailSchema } from "../../Utils/validation";

const FORM_SCHEMA = object({ email: emailSchema });

/** Requests a sign-in code for the typed address, then opens the code screen. */
export function useEmailForm() {
  const navigation = useNavigation();
  const [requestCode, { error, reset }] = useRequestCodeMutation();

  const form = useFormik({
    initialValues: { email: "" },
    validationSchema: FORM_SCHEMA,
    onSubmit: async (values) => {
      const { email } = FORM_SCHEMA.cast(values);
      const { data: challenge } = await requestCode({ email });
      if (challenge) navigation.navigate("CodeEntry", { email, challenge });
    },
  });

  function changeEmail(email) {
    if (error) reset();
    form.setFieldValue("email", email);
  }

  const validationMessage = form.submitCount > 0 ? form.errors.email : undefined;

  return {
    email: form.values.email,
    errorMessage: error ? getErrorMessage(error) : validationMessage,
    isSubmitting: form.isSubmitting,
    changeEmail,
    submitForm: () => form.isSubmitting || form.submitForm(),
  };
}
