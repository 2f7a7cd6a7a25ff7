import { useNavigation } from "@react-navigation/native";
import { showToast } from "@/components/ToastHost";
import { getErrorMessage } from "@/services/errors";

/** Returns a rejection handler that rethrows, after a toast if the user has left the screen that would show the error. */
export function useLateErrorToast(title) {
  const navigation = useNavigation();
  return function handleError(error) {
    if (!navigation.isFocused()) showToast(title, { body: getErrorMessage(error), tone: "danger" });
    throw error;
  };
}
