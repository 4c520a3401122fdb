import { useState } from "react";

import { useCreateWalletPassMutation } from "../../Services/walletService";
import { getErrorMessage } from "../../Utils/errors";
import { useAdapters } from "../Shared/useAdapters";

/**
 * Exports a group's card. A job is `{groupId, format: "pass" | "image"}`. `failedJob` adds either
 * `errorMessage`, or `isPassUnsupported` when the server has no signing certificate.
 */
export function useCardExport() {
  const { sharing, wallet } = useAdapters();
  const [createWalletPass] = useCreateWalletPassMutation();
  const [pendingJob, setPendingJob] = useState(null);
  const [failedJob, setFailedJob] = useState(null);

  async function exportCard({ groupId, format }) {
    if (pendingJob) return;
    const job = { groupId, format };
    setFailedJob(null);
    setPendingJob(job);

    try {
      // The URLs expire after five minutes, so every attempt requests new ones.
      const { passUrl, imageUrl } = await createWalletPass(groupId).unwrap();
      if (format === "image") {
        const download = { url: imageUrl, fileName: "nods-card.png", mimeType: "image/png" };
        await sharing.shareDownload(download);
      } else if (passUrl) {
        await wallet.addPass(passUrl);
      } else {
        setFailedJob({ ...job, isPassUnsupported: true });
      }
    } catch (error) {
      setFailedJob({ ...job, errorMessage: getErrorMessage(error) });
    }
    setPendingJob(null);
  }

  return { pendingJob, failedJob, exportCard, dismissFailure: () => setFailedJob(null) };
}
