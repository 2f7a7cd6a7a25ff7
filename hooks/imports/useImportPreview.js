import { useRef, useState } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { MINUTE_MS } from "@/rules/durations";

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * The server keeps no copy of the file, so `load(file, options)` sends it each time. Calls made
 * during an upload are combined into one more. Previews bypass the query cache, which is on disk.
 */
export function useImportPreview() {
  const { api } = useSession();
  const [loaded, setLoaded] = useState(null);
  const latestRequestRef = useRef(null);

  function uploadFile({ file, options }) {
    const formData = new FormData();
    formData.append("options", JSON.stringify(options));
    formData.append("file", file.formPart);
    return api.request({
      method: "POST",
      path: ENDPOINTS.admin.imports,
      formData,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  const upload = useAction(async () => {
    let request;
    let preview;
    do {
      request = latestRequestRef.current;
      preview = await uploadFile(request);
    } while (request !== latestRequestRef.current);
    setLoaded({ ...request, preview });
  });

  function load(file, options) {
    latestRequestRef.current = { file, options };
    return upload.run();
  }

  return { loaded, isPending: upload.isPending, errorMessage: upload.errorMessage, load };
}
