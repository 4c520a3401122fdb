import { useSelector } from "react-redux";

import { selectToken } from "../../Store/sessionSlice";
import { useAction } from "../Shared/useAction";
import { useAdapters } from "../Shared/useAdapters";

/** Keeps letters and digits only, since a group's name may hold "/" or other reserved characters. */
function createFileName({ name, today }) {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${["Nods", ...words, today].join("-")}.csv`;
}

/** Downloads the feed as CSV straight to a file, whatever its size, and opens the share sheet. */
export function useGroupExport(group) {
  const { http, sharing } = useAdapters();

  const token = useSelector(selectToken);
  const [runAction, isExporting] = useAction();

  function exportFeed() {
    const download = {
      url: `${http.baseUrl}/groups/${group.id}/export`,
      headers: { Authorization: `Bearer ${token}` },
      fileName: createFileName(group),
      mimeType: "text/csv",
    };
    runAction(() => sharing.shareDownload(download), {
      errorMessage: "The export didn’t download. Check your connection and try again.",
    });
  }

  return { exportFeed, isExporting };
}
