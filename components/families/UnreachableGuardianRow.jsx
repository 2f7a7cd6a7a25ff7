import { AppText } from "@/components/AppText";
import { CallButton } from "@/components/CallButton";
import { ContactWarning } from "@/components/families/ContactWarning";
import { RowActions } from "@/components/families/RowActions";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { describeContact } from "@/utils/formatPeople";
import { joinDetails } from "@/utils/formatText";

export function UnreachableGuardianRow({ guardian, onEdit }) {
  const contactDetails = joinDetails(guardian.email, guardian.phone);
  return (
    <ListRow
      title={guardian.name}
      subtitle={describeContact(guardian)}
      trailing={
        <RowActions>
          <CallButton name={guardian.name} phone={guardian.phone} />
          <IconButton
            icon="create-outline"
            label={`Edit ${guardian.name}`}
            background={null}
            onPress={onEdit}
          />
        </RowActions>
      }
    >
      {Boolean(contactDetails) && (
        <AppText variant="caption" color="muted">
          {contactDetails}
        </AppText>
      )}
      <ContactWarning guardian={guardian} />
    </ListRow>
  );
}
