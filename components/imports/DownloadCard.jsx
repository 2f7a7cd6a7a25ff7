import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { ENDPOINTS } from "@/config/endpoints";
import { useDownload } from "@/hooks/useDownload";
import { IMPORT_KIND_LABELS } from "@/rules/imports";

const KIND_ICONS = {
  students: "people-outline",
  staff: "id-card-outline",
  timetable: "calendar-outline",
};

/** `type` is "template" or "export". */
export function DownloadCard({ type, title, description }) {
  const download = useDownload();
  const downloadKind = (kind) =>
    download.run({
      path: ENDPOINTS.admin.importFile(type),
      query: { kind },
      fileName: `${kind}-${type}.csv`,
      mimeType: "text/csv",
    });

  return (
    <Card title={title}>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
      <Notice message={download.errorMessage} />
      <RowGroup>
        {Object.entries(IMPORT_KIND_LABELS).map(([kind, label]) => (
          <ListRow
            key={kind}
            aria-label={`${label}, download ${type}`}
            leading={<Avatar icon={KIND_ICONS[kind]} />}
            title={label}
            trailing={<Icon name="download-outline" color="link" />}
            disabled={download.isPending}
            onPress={() => downloadKind(kind)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
