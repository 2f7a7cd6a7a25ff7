import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { ENDPOINTS } from "@/config/endpoints";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { ignoreError } from "@/services/errors";

function useLocalUri(localId) {
  const { photos } = useSession();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (localId) photos.getLocalUri(localId).then(setUri, ignoreError);
  }, [photos, localId]);
  return localId ? uri : null;
}

/** expo-image props for a local or uploaded photo. `source` is memoised, or it would refetch on each render. */
export function usePhotoSource({ localId, photoKey }, size) {
  const { apiUrl, connectivity } = useServices();
  const { api } = useSession();
  const accessToken = useStore(api.tokenStore, (state) => state.accessToken);
  const localUri = useLocalUri(localId);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (hasFailed) return connectivity.onReconnect(() => setAttemptCount((count) => count + 1));
  }, [connectivity, hasFailed]);

  const source = useMemo(() => {
    if (!photoKey) return localUri && { uri: localUri };
    return {
      uri: apiUrl + ENDPOINTS.photo(photoKey, size),
      cacheKey: `${photoKey}.${size}`,
      headers: { Authorization: `Bearer ${accessToken}` },
    };
  }, [apiUrl, photoKey, size, accessToken, localUri]);

  function onError() {
    setHasFailed(true);
    // Renews an expired token, which changes `source`.
    api.getAccessToken().catch(ignoreError);
  }

  return {
    attemptCount,
    hasFailed,
    imageProps: { source, onError, onLoad: () => setHasFailed(false) },
  };
}
