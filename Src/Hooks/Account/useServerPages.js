import { useToast } from "../../Components/Toast/Toast";
import { useAdapters } from "../Shared/useAdapters";

/** Returns `openPage(path)`, which opens one of the server's web pages in the browser. */
export function useServerPages() {
  const { http, links } = useAdapters();
  const { showToast } = useToast();

  return (path) =>
    links
      .openUrl(`${http.baseUrl}${path}`)
      .catch(() => showToast("Your browser couldn’t be opened.", { tone: "error" }));
}
