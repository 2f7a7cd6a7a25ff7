import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";

const START_CONFIRMATION = {
  title: "Start mailing families?",
  message:
    "From now on, guardians get an e-mail for everything that staff publish. Check their addresses first.",
  confirmLabel: "Start",
};
const STOP_CONFIRMATION = {
  title: "Stop mailing families?",
  message:
    "Guardians without the parent app will no longer hear about homework, broadcasts or messages.",
  confirmLabel: "Stop",
  isDestructive: true,
};

export function FamilyMailCard({ school, onSave }) {
  const { confirmAction } = useDialogs();
  const isMailing = school.family_mail;
  const toggle = useAction(async () => {
    if (await confirmAction(isMailing ? STOP_CONFIRMATION : START_CONFIRMATION))
      await onSave({ family_mail: !isMailing });
  });

  return (
    <Card title="Mail to families">
      <Notice
        tone={isMailing ? "success" : "warning"}
        message={isMailing ? "Families are being mailed" : "Families are not being mailed yet"}
      />
      <AppText>
        Each guardian gets a link to new entries, reminders, activities, broadcasts and unread
        messages. It opens without an app or a password.
      </AppText>
      <Notice message={toggle.errorMessage} />
      <Button
        label={isMailing ? "Stop mailing families" : "Start mailing families"}
        variant={isMailing ? "danger" : "primary"}
        isBusy={toggle.isPending}
        onPress={toggle.run}
      />
    </Card>
  );
}
