import { ContactWarning } from "@/components/families/ContactWarning";
import { RowActions } from "@/components/families/RowActions";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";

export function StudentWithoutGuardianRow({ item, onAddGuardian }) {
  return (
    <ListRow
      title={item.student_name}
      subtitle={item.class_label}
      trailing={
        <RowActions>
          <IconButton
            icon="person-add-outline"
            label={`Add a guardian for ${item.student_name}`}
            background={null}
            onPress={onAddGuardian}
          />
        </RowActions>
      }
    >
      <ContactWarning guardian={item} />
    </ListRow>
  );
}
