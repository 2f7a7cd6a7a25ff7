import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useEffect } from "react";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsClassUnassigned } from "@/hooks/useIsClassUnassigned";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useOpenClassTab } from "@/hooks/useOpenClassTab";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import {
  activitySchema,
  END_OF_DAY,
  isUpcoming,
  MAX_ACTIVITY_PHOTO_COUNT,
} from "@/rules/activities";
import { toInstant, toSchoolDate, toSchoolTime } from "@/rules/schoolTime";
import { createFromDraft } from "@/services/createFromDraft";
import { updateFromDraft } from "@/services/updateFromDraft";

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
  const endTime = endsAt && toSchoolTime(utcOffsets, endsAt);
  return {
    class_id,
    kind,
    title,
    description,
    start_date: toSchoolDate(utcOffsets, startsAt),
    start_time: toSchoolTime(utcOffsets, startsAt),
    is_start_time_default: !activity,
    end_date: endsAt && toSchoolDate(utcOffsets, endsAt),
    end_time: endTime === END_OF_DAY ? null : endTime,
    photos: photoKeys.map((photoKey) => ({ photoKey })),
  };
}

/** An end with only a time is on the start's day; one with only a date lasts through that day. */
function toActivityInput(values, utcOffsets) {
  const hasEnd = values.end_date || values.end_time;
  return {
    ...values,
    starts_at: values.start_time && toInstant(utcOffsets, values.start_date, values.start_time),
    ends_at: hasEnd
      ? toInstant(utcOffsets, values.end_date ?? values.start_date, values.end_time ?? END_OF_DAY)
      : null,
  };
}

function isSameActivity(activity, input) {
  return activity.title === input.title || dayjs(activity.starts_at).isSame(input.starts_at);
}

/** The current time suits only an activity of today, so another date or kind clears it unless it was chosen. */
function useDefaultStartTimeReset({ subscribe, setValue }) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          if (type !== "change" || !values.is_start_time_default) return;
          const isDefaultOutdated =
            name === "start_date" || (name === "kind" && values.kind === "event");
          if (isDefaultOutdated || name === "start_time") setValue("is_start_time_default", false);
          if (isDefaultOutdated) setValue("start_time", null);
        },
      }),
    [subscribe, setValue],
  );
}

export function useActivityEditor({ draftId, classId, activity }) {
  const navigation = useNavigation();
  const session = useSession();
  const schoolTime = useSchoolTime();
  const goBack = useGoBack();
  const openClassTab = useOpenClassTab();
  const { classes } = useSelectedClass();

  const form = useEditorForm({
    draftId,
    draftFields: { kind: "activity", item: activity },
    initialValues: getInitialValues(activity, classId, schoolTime),
    schema: activitySchema,
    fieldAliases: { starts_at: "start_time", ends_at: "end_date", photo_keys: "photos" },
    toInput: (values) => toActivityInput(values, schoolTime.utcOffsets),
    async onSubmit(input, values) {
      const when = isUpcoming(input, schoolTime.now) ? "upcoming" : "past";
      await session.photos.submitWithPhotos(values.photos, (photoKeys) => {
        const body = { ...input, photo_keys: photoKeys };
        const request = { draftId, path: ENDPOINTS.activities, input: body };
        if (activity) return updateFromDraft(session, { ...request, item: activity });
        return createFromDraft(session, {
          ...request,
          listParams: { class_id: input.class_id, when },
          isSameItem: isSameActivity,
        });
      });
      await form.deleteDraft();
      session.cache.invalidateTopics(["activities"]);
      showToast(activity ? "Changes saved" : "Published");
      if (activity) goBack();
      else if (navigation.isFocused()) openClassTab("Activities", input.class_id, { when });
    },
  });

  useDefaultStartTimeReset(form);
  const picker = usePhotoPicker(form, MAX_ACTIVITY_PHOTO_COUNT);
  const isOffline = useIsOffline();
  const isClassUnassigned = useIsClassUnassigned(form);

  return {
    form,
    classes,
    picker,
    canPublish: !isOffline && !isClassUnassigned && !picker.isPending,
  };
}
