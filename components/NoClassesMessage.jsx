import { useNavigation } from "@react-navigation/native";
import { StatusMessage } from "@/components/StatusMessage";
import { useProfile } from "@/contexts/SessionContext";

export function NoClassesMessage() {
  const navigation = useNavigation();
  const { user } = useProfile();
  return (
    <StatusMessage
      icon="school-outline"
      message="No classes assigned yet — ask your school admin"
      actionLabel={user.is_admin && "Open Admin setup"}
      onAction={() => navigation.navigate("Admin", { screen: "AdminMenu" })}
    />
  );
}
