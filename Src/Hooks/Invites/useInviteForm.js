import { useFormik } from "formik";
import { useRef, useState } from "react";
import { object } from "yup";

import { useToast } from "../../Components/Toast/Toast";
import { useCreateInviteMutation } from "../../Services/inviteService";
import { formatInviteMessage } from "../../Utils/invites";
import { optionalEmailSchema } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";

const SINGLE_USE_SCHEMA = object({ email: optionalEmailSchema });
const REUSABLE_SCHEMA = object();

/**
 * The invite sheet's form. `sendInvite(channel)` creates the invite and delivers its link by
 * "share", "copy" or "qrCode". `onSent` closes the sheet, so a single-use link goes out once.
 */
export function useInviteForm(group, onSent) {
  const { clipboard, sharing } = useAdapters();
  const { showToast } = useToast();
  const [createInvite, { error }] = useCreateInviteMutation();
  const [isReusable, setIsReusable] = useState(false);
  const [qrCodeUrl, setQrCodeUrl] = useState(null);
  // After a dismissed share sheet, the same request reuses its invite.
  const urlsByRequest = useRef(new Map());

  async function getInviteUrl(request) {
    const requestKey = JSON.stringify(request);
    if (!urlsByRequest.current.has(requestKey)) {
      const { data: invite } = await createInvite(request);
      if (invite) urlsByRequest.current.set(requestKey, invite.url);
    }
    return urlsByRequest.current.get(requestKey);
  }

  async function handleSubmit({ channel, email }) {
    const url = await getInviteUrl({
      groupId: group.id,
      reusable: isReusable,
      reusePending: isReusable,
      email: isReusable ? undefined : email.trim() || undefined,
    });
    if (!url) return;

    if (channel === "qrCode") {
      setQrCodeUrl(url);
    } else if (channel === "copy") {
      await clipboard.writeText(url);
      showToast("Invite link copied");
      onSent();
    } else if (await sharing.shareText(formatInviteMessage(group.name, url))) {
      onSent();
    }
  }

  const form = useFormik({
    initialValues: { channel: "share", email: "" },
    validationSchema: isReusable ? REUSABLE_SCHEMA : SINGLE_USE_SCHEMA,
    onSubmit: handleSubmit,
  });

  async function sendInvite(channel) {
    await form.setFieldValue("channel", channel, false);
    await form.submitForm();
  }

  return {
    isReusable,
    setIsReusable,
    email: form.values.email,
    setEmail: form.handleChange("email"),
    emailError: form.touched.email ? form.errors.email : undefined,
    sendingChannel: form.isSubmitting ? form.values.channel : null,
    sendInvite,
    retry: form.submitForm,
    error,
    qrCodeUrl,
  };
}
