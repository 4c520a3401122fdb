import { useNavigation } from "@react-navigation/native";

import { useRequestCodeMutation } from "../../Services/authService";
import { emailSchema } from "../../Utils/validation";
import { useTextForm } from "../Shared/useTextForm";

/** Requests a sign-in code for the typed address, then opens the code screen. */
export function useEmailForm() {
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();

  return useTextForm({
    schema: emailSchema,
    async save(email) {
      const challenge = await requestCode({ email }).unwrap();
      navigation.navigate("CodeEntry", { email, challenge });
    },
  });
}
