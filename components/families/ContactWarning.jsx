import { AppText } from "@/components/AppText";
import { UNREACHABLE_REASON_LABELS } from "@/rules/families";

/** Why `guardian` gets no mail. Renders nothing for a guardian who does. */
export function ContactWarning({ guardian }) {
  const { do_not_contact: isRestricted, unreachable_reason: reason } = guardian;
  if (!isRestricted && !reason) return null;
  return (
    <AppText variant="caption" color={isRestricted ? "danger" : "warning"}>
      {isRestricted ? "Do not contact" : UNREACHABLE_REASON_LABELS[reason]}
    </AppText>
  );
}
