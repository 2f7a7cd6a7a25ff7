import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { MINUTE_MS } from "@/rules/durations";
import { shareFile } from "@/services/device/shareFile";

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** `run({ fileName, mimeType, path, query?, method?, body? })` fetches a file and hands it to the user. */
export function useDownload() {
  const { api } = useSession();
  return useAction(async ({ fileName, mimeType, ...request }) => {
    const bytes = await api.request({
      method: "GET",
      ...request,
      responseType: "bytes",
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    await shareFile({ fileName, mimeType, bytes });
  });
}
