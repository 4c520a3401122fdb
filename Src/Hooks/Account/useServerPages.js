import { useAction } from "../Shared/useAction";
import { useAdapters } from "../Shared/useAdapters";

/** Returns `openPage(path)`, which opens one of the server's web pages in the browser. */
export function useServerPages() {
  const { http, links } = useAdapters();
  const [runAction] = useAction();

  return (path) =>
    runAction(() => links.openUrl(`${http.baseUrl}${path}`), {
      errorMessage: "Your browser couldn’t be opened.",
    });
}
