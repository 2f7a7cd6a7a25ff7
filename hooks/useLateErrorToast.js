import { useNavigation } from "@react-navigation/native";
import { showToast } from "@/components/ToastHost";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { getErrorMessage } from "@/services/errors";

/** Returns a rejection handler that rethrows, after a toast if the user has left the screen that would show the error. */
export function useLateErrorToast(title) {
  const navigation = useNavigation();
  const session = useSession();
  const { sessionManager } = useServices();
  return function handleError(error) {
    const isSignedIn = sessionManager.store.getState().session === session;
    if (isSignedIn && !navigation.isFocused())
      showToast(title, { body: getErrorMessage(error), tone: "danger" });
    throw error;
  };
}
