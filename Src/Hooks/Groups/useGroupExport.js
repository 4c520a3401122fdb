import { useState } from "react";
import { useSelector } from "react-redux";

import { useToast } from "../../Components/Toast/Toast";
import { selectToken } from "../../Store/sessionSlice";
import { useAdapters } from "../Shared/useAdapters";

/** Keeps letters and digits only, since a group's name may hold "/" or other reserved characters. */
function createFileName({ name, today }) {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${["Nods", ...words, today].join("-")}.csv`;
}

/** Downloads the feed as CSV straight to a file, whatever its size, and opens the share sheet. */
export function useGroupExport(group) {
  const { http, sharing } = useAdapters();
  const { showToast } = useToast();
  const token = useSelector(selectToken);
  const [isExporting, setIsExporting] = useState(false);

  async function exportFeed() {
    setIsExporting(true);
    try {
      await sharing.shareDownload({
        url: `${http.baseUrl}/groups/${group.id}/export`,
        headers: { Authorization: `Bearer ${token}` },
        fileName: createFileName(group),
        mimeType: "text/csv",
      });
    } catch {
      showToast("The export didn’t download. Check your connection and try again.", {
        tone: "error",
      });
    }
    setIsExporting(false);
  }

  return { exportFeed, isExporting };
}
