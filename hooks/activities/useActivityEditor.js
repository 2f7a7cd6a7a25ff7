import { useNavigation } from "@react-navigation/native";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { activitySchema, isUpcoming, MAX_ACTIVITY_PHOTO_COUNT } from "@/rules/activities";
import { toInstant, toSchoolDate, toSchoolTime } from "@/rules/schoolTime";
import { createFromDraft } from "@/services/createFromDraft";

function getInitialValues(activity, classId, { now, utcOffsets }) {
  const {
    class_id = classId,
    kind = "activity",
    title = "",
    description = "",
    starts_at: startsAt = now,
    ends_at: endsAt = null,
    photo_keys: photoKeys = [],
  } = activity ?? {};
  return {
    class_id,
    kind,
    title,
    description,
    start_date: toSchoolDate(utcOffsets, startsAt),
    start_time: toSchoolTime(utcOffsets, startsAt),
    end_date: endsAt && toSchoolDate(utcOffsets, endsAt),
    end_time: endsAt && toSchoolTime(utcOffsets, endsAt),
    photos: photoKeys.map((photoKey) => ({ photoKey })),
  };
}

/** An end with only a time is on the start's day; one with only a date lasts through that day. */
function toActivityInput(values, utcOffsets) {
  const hasEnd = values.end_date || values.end_time;
  return {
    ...values,
    starts_at: toInstant(utcOffsets, values.start_date, values.start_time),
    ends_at: hasEnd
      ? toInstant(utcOffsets, values.end_date ?? values.start_date, values.end_time ?? "23:59")
      : null,
  };
}

export function useActivityEditor({ draftId, classId, activity }) {
  const navigation = useNavigation();
  const session = useSession();
  const schoolTime = useSchoolTime();
  const goBack = useGoBack();
  const { classes, selectClass } = useSelectedClass();

  function showInFeed(saved) {
    selectClass(saved.class_id);
    navigation.popTo("Tabs", {
      screen: "Activities",
      params: { when: isUpcoming(saved, schoolTime.now) ? "upcoming" : "past" },
    });
  }

  const form = useDraftForm({
    draftId,
    draftFields: { kind: "activity", item: activity },
    initialValues: getInitialValues(activity, classId, schoolTime),
    schema: activitySchema,
    fieldAliases: { starts_at: "start_date", ends_at: "end_date", photo_keys: "photos" },
    toInput: (values) => toActivityInput(values, schoolTime.utcOffsets),
    async onSubmit(input, values) {
      const saved = await session.photos.submitWithPhotos(values.photos, (photoKeys) => {
        const body = { ...input, photo_keys: photoKeys };
        if (activity) return session.api.patch(ENDPOINTS.activity(activity.id), body);
        return createFromDraft(session, { draftId, path: ENDPOINTS.activities, input: body });
      });
      await form.deleteDraft();
      session.cache.invalidateTopics(["activities"]);
      showToast(activity ? "Changes saved" : "Published");
      if (activity) goBack();
      else if (navigation.isFocused()) showInFeed(saved);
    },
  });

  return { form, classes, picker: usePhotoPicker(form, MAX_ACTIVITY_PHOTO_COUNT) };
}
