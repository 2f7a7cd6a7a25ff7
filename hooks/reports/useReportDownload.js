import { ENDPOINTS } from "@/config/endpoints";
import { useDialogs } from "@/hooks/useDialogs";
import { useDownload } from "@/hooks/useDownload";
import { getReportFileName } from "@/rules/reports";

const KIND_OPTIONS = [
  { value: "totals", label: "Totals", description: "One row for each student" },
  { value: "marks", label: "Every mark", description: "With its date and note" },
];

export function useReportDownload(filter) {
  const { chooseOption } = useDialogs();
  const download = useDownload();

  async function downloadCsv() {
    const kind =
      filter.class_id || filter.student_id
        ? await chooseOption({ title: "Download CSV", options: KIND_OPTIONS })
        : "totals";
    if (!kind) return;
    await download.run({
      path: ENDPOINTS.reportCsv(kind),
      query: filter,
      fileName: getReportFileName(kind, filter),
      mimeType: "text/csv",
    });
  }

  return { ...download, run: downloadCsv };
}
