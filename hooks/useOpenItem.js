import { useNavigation } from "@react-navigation/native";
import { useSession } from "@/contexts/SessionContext";
import { defineQuery } from "@/services/cache/queries";

/**
 * Opens a detail screen with the list's copy of `item` as the data of `path`, so it shows at once and
 * offline. `listUpdatedAt` is the list's dataUpdatedAt.
 */
export function useOpenItem(listUpdatedAt) {
  const navigation = useNavigation();
  const { cache } = useSession();
  return function openItem({ item, path, screen, params }) {
    cache.seed(defineQuery(path), item, listUpdatedAt);
    navigation.navigate(screen, params);
  };
}
