import { useNavigation } from "@react-navigation/native";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { DAY_MODE } from "@/utils/registers";

export function useOpenRegister() {
  const navigation = useNavigation();
  const { today } = useSchoolTime();
  const { selectClass } = useSelectedClass();

  return function openRegister(registerKey) {
    selectClass(registerKey.class_id);
    // No date means today, so a screen left open overnight moves on by itself.
    const params = {
      date: registerKey.date === today ? undefined : registerKey.date,
      mode: registerKey.period_id ?? DAY_MODE,
    };
    navigation.navigate("Tabs", { screen: "Attendance", params }, { pop: true });
  };
}
