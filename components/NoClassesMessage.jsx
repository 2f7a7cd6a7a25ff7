import { StatusMessage } from "@/components/StatusMessage";

export function NoClassesMessage() {
  return (
    <StatusMessage
      icon="school-outline"
      message="No classes assigned yet — ask your school admin"
    />
  );
}
