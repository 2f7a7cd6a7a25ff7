import { Avatar, MAX_CLASS_LABEL_LENGTH } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { joinDetails } from "@/utils/formatText";
import { formatRegisterName } from "@/utils/registers";

function describeTeacher({ teacher_name: teacherName, substitute_names: substituteNames }) {
  return substituteNames.length > 0
    ? `${substituteNames.join(" or ")}, covering for ${teacherName}`
    : teacherName;
}

export function MissingRegisterRow({ register }) {
  const classLabel = register.class_label;
  return (
    <ListRow
      leading={<Avatar classLabel={classLabel} />}
      title={joinDetails(
        classLabel.length > MAX_CLASS_LABEL_LENGTH && classLabel,
        formatRegisterName(register),
      )}
      subtitle={joinDetails(
        describeTeacher(register),
        register.starts && `began ${register.starts}`,
      )}
      badge={!register.teacher_name && <Badge label="No teacher" tone="danger" />}
    />
  );
}
