import { useQuery } from "@tanstack/react-query";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { StatusMessage } from "@/components/StatusMessage";
import { useProfile } from "@/contexts/SessionContext";
import { NetworkError } from "@/services/errors";

// A query rather than React.lazy, so that a failed download in a browser can be retried.
const ADMIN_CODE_QUERY = {
  queryKey: ["admin-code"],
  queryFn: () =>
    import("@/app/admin/AdminNavigator").catch((error) => {
      throw new NetworkError({ cause: error });
    }),
  meta: { topics: [] },
  persister: undefined,
  structuralSharing: false,
};

export function LazyAdminNavigator() {
  const { user } = useProfile();
  const codeQuery = useQuery({ ...ADMIN_CODE_QUERY, enabled: user.is_admin });
  if (user.is_admin && codeQuery.data) return <codeQuery.data.AdminNavigator />;
  return (
    <Screen title="Admin setup">
      <ScrollBody>
        {user.is_admin ? (
          <QueryView query={codeQuery} />
        ) : (
          <StatusMessage icon="lock-closed-outline" message="Only a school admin can open this." />
        )}
      </ScrollBody>
    </Screen>
  );
}
