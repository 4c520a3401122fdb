import { getErrorMessage, isUnanswered } from "../../Utils/errors";
import Notice from "../Notice/Notice";

/** Shows a failed write, with Retry when it got no response. Renders nothing without `error`. */
export default function SaveErrorNotice({ error, onRetry }) {
  if (!error) return null;

  return (
    <Notice
      message={getErrorMessage(error)}
      actionLabel={isUnanswered(error) ? "Retry" : undefined}
      onAction={() => onRetry()}
    />
  );
}
