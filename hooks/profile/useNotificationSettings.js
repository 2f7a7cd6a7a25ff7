import { useMutation } from "@tanstack/react-query";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile, useSession } from "@/contexts/SessionContext";
import { PROFILE_QUERY } from "@/services/cache/queries";
import { getErrorMessage } from "@/services/errors";

export function useNotificationSettings() {
  const { api, cache } = useSession();
  const { notifications } = useProfile();
  const { mutate, variables, isPending, error } = useMutation({
    networkMode: "always",
    gcTime: 0,
    // Quick taps on several switches are sent in order.
    scope: { id: "notificationSettings" },
    mutationFn: (changes) => api.patch(ENDPOINTS.notificationSettings, changes),
    onSuccess: (saved) =>
      cache.write(PROFILE_QUERY, (profile) => ({ ...profile, notifications: saved })),
  });
  return {
    settings: { ...notifications, ...(isPending && variables) },
    errorMessage: error && getErrorMessage(error),
    onChange: mutate,
  };
}
