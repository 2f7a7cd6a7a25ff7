import { Notice } from "@/components/Notice";
import { useProfile } from "@/contexts/SessionContext";

export function FamilyMailNotice() {
  const { school } = useProfile();
  if (school.family_mail) return null;
  return (
    <Notice
      tone="warning"
      message="Families are not being mailed yet. Your school admin can start this in Admin setup."
    />
  );
}
