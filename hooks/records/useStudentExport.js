import { useState } from "react";
import { useDialogs } from "@/hooks/useDialogs";
import { useDownload } from "@/hooks/useDownload";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { MAX_REASON_LENGTH, reasonSchema } from "@/rules/safeguarding";

/** `run` asks for a reason, then downloads the export at `path`. After a failure it offers the same reason. */
export function useStudentExport({ title, path, filePrefix }) {
  const { promptText } = useDialogs();
  const { today } = useSchoolTime();
  const download = useDownload();
  const [lastReason, setLastReason] = useState("");

  async function run() {
    const reason = await promptText({
      title,
      message: "Your name and reason go in the audit log and at the top of the export.",
      label: "Reason",
      schema: reasonSchema,
      maxLength: MAX_REASON_LENGTH,
      initialText: download.errorMessage ? lastReason : "",
      confirmLabel: "Export",
    });
    if (!reason) return;
    setLastReason(reason);
    await download.run({
      method: "POST",
      path,
      body: { reason },
      fileName: `${filePrefix}-${today}.zip`,
      mimeType: "application/zip",
    });
  }

  return { ...download, run };
}
