import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useWatch } from "react-hook-form";
import * as v from "valibot";
import { useSession } from "@/contexts/SessionContext";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useDraftForm } from "@/hooks/useDraftForm";
import { MAX_MESSAGE_LENGTH, messageSchema } from "@/rules/chat";
import { countCodePoints } from "@/rules/fields";

const BLANK_MESSAGE = { text: "", photos: [] };
const textSchema = v.object({ text: messageSchema.entries.text });

export function useMessageComposer({ guardian_id: guardianId, guardian_name: guardianName }) {
  const { drafts, sendMessage } = useSession();
  const draftId = `message:${guardianId}`;
  const title = `Message to ${guardianName}`;

  const form = useDraftForm({
    draftId,
    draftFields: { kind: "message", guardianId, title },
    initialValues: BLANK_MESSAGE,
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

  // A chat can be open twice, one screen above the other, and the upper one may change or send the draft.
  const { reset } = form;
  useFocusEffect(
    useCallback(
      () => reset(drafts.get(draftId)?.values ?? BLANK_MESSAGE),
      [drafts, draftId, reset],
    ),
  );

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
