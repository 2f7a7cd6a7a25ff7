import { AppText } from "@/components/AppText";
import { Avatar, MAX_CLASS_LABEL_LENGTH } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { CallButton } from "@/components/CallButton";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { capitalize, joinDetails } from "@/utils/formatText";
import { formatRegisterName } from "@/utils/registers";

function GuardianRow({
  guardian: { name, relation, phone, restricted, was_notified: wasNotified },
}) {
  if (restricted) {
    return (
      <ListRow
        title={name}
        titleVariant="body"
        subtitle={relation}
        badge={<Badge label="Do not contact" icon="ban" tone="danger" />}
      />
    );
  }
  return (
    <ListRow
      title={name}
      titleVariant="body"
      subtitle={joinDetails(relation, phone ?? "No phone number")}
      badge={wasNotified && <Badge label="Notice issued" tone="info" />}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}

function MarkText({ mark }) {
  return (
    <>
      <AppText variant="caption" color={ATTENDANCE_TONES[mark.status]}>
        {joinDetails(capitalize(mark.status), mark.subject && formatRegisterName(mark))}
      </AppText>
      {Boolean(mark.note) && <AppText variant="caption">{mark.note}</AppText>}
    </>
  );
}

export function StudentContactsCard({ student }) {
  const classLabel = student.class_label;
  return (
    <Card>
      <RowGroup>
        <ListRow
          leading={<Avatar classLabel={classLabel} />}
          title={student.full_name}
          titleVariant="bold"
          subtitle={classLabel.length > MAX_CLASS_LABEL_LENGTH && classLabel}
          badge={student.guardians.length === 0 && <Badge label="No guardian" tone="warning" />}
        >
          {student.marks.map((mark) => (
            <MarkText key={formatRegisterName(mark)} mark={mark} />
          ))}
        </ListRow>
        {student.guardians.map((guardian) => (
          <GuardianRow key={guardian.id} guardian={guardian} />
        ))}
      </RowGroup>
    </Card>
  );
}
