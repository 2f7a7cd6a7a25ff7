import { useNavigation } from "@react-navigation/native";
import { useSelectedClass } from "@/hooks/useSelectedClass";

export function useOpenClassTab() {
  const navigation = useNavigation();
  const { selectClass } = useSelectedClass();

  return function openClassTab(tabName, classId, params) {
    selectClass(classId);
    navigation.navigate("Tabs", { screen: tabName, params }, { pop: true });
  };
}
