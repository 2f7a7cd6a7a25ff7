import { useWatch } from "react-hook-form";
import * as v from "valibot";
import { useSession } from "@/contexts/SessionContext";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useDraftForm } from "@/hooks/useDraftForm";
import { MAX_MESSAGE_LENGTH, messageSchema } from "@/rules/chat";
import { countCodePoints } from "@/rules/fields";

const textSchema = v.object({ text: messageSchema.entries.text });

export function useMessageComposer({ guardian_id: guardianId, guardian_name: guardianName }) {
  const { sendMessage } = useSession();
  const title = `Message to ${guardianName}`;

  const form = useDraftForm({
    draftId: `message:${guardianId}`,
    draftFields: { kind: "message", guardianId, title },
    initialValues: { text: "", photos: [] },
    schema: textSchema,
    async onSubmit(input, values) {
      await sendMessage({
        guardianId,
        title,
        text: input.text,
        photos: values.photos,
      });
      // Keeps whatever was typed while the message was being stored.
      form.setValue("text", form.getValues("text").slice(values.text.length));
      form.setValue("photos", []);
    },
  });
  const picker = usePhotoPicker(form, 1);
  const [text, [photo]] = useWatch({ control: form.control, name: ["text", "photos"] });
  const length = countCodePoints(text.trim());

  return {
    form,
    picker,
    photo,
    lengthError:
      length > MAX_MESSAGE_LENGTH
        ? `Too long: ${length} of ${MAX_MESSAGE_LENGTH} characters`
        : null,
    canSend: (length > 0 || Boolean(photo)) && length <= MAX_MESSAGE_LENGTH && !picker.isPending,
  };
}
