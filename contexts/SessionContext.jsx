import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { PROFILE_QUERY } from "@/services/cache/queries";

const SessionContext = createContext(null);
const ProfileContext = createContext(null);

export function SessionProvider({ session, children }) {
  const { queryClient } = session.cache;
  const { data: profile = session.initialProfile } = useQuery(PROFILE_QUERY, queryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        <ProfileContext value={profile}>{children}</ProfileContext>
      </SessionContext>
    </QueryClientProvider>
  );
}

/** The result of openUserSession, or null when signed out. */
export function useSession() {
  return useContext(SessionContext);
}

/** `{ user, school, notifications }`, as GET /me returns it. */
export function useProfile() {
  return useContext(ProfileContext);
}
