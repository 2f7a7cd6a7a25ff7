import { useNavigation } from "@react-navigation/native";

/** Leaves this screen, unless the user already has. Opens Home when there is no history. */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
}
