import { showToast } from "@/components/ToastHost";
import { getErrorMessage } from "@/services/errors";

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: "danger" });
}
