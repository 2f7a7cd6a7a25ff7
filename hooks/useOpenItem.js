import { useNavigation } from "@react-navigation/native";
import { useSession } from "@/contexts/SessionContext";
import { defineQuery } from "@/services/cache/queries";

/** Opens a detail screen with the list's copy of `item` as the data of `path`, so it shows at once and offline. */
export function useOpenItem() {
  const navigation = useNavigation();
  const { cache } = useSession();
  return function openItem({ item, path, screen, params }) {
    cache.seed(defineQuery(path), item);
    navigation.navigate(screen, params);
  };
}
