import { useToast } from "../../Components/Toast/Toast";
import { useAdapters } from "../Shared/useAdapters";

export function useCopyReference() {
  const { clipboard } = useAdapters();
  const { showToast } = useToast();

  return async function copyReference(gift) {
    await clipboard.writeText(gift.ref);
    showToast("Reference copied");
  };
}
