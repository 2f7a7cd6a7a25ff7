import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DownloadCard } from "@/components/imports/DownloadCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { IMPORT_LIMITS_TEXT } from "@/rules/imports";

export function ChooseFileStep({ flow }) {
  return (
    <Screen title="Import" offlineMessage="Importing needs a connection">
      <ScrollBody>
        <Card title="Start from the file you have">
          <AppText>
            A student list, a staff list or a timetable as CSV or Excel (.xlsx), or a OneRoster zip.
            You see every change before it is made.
          </AppText>
          <Notice
            title={flow.fileName && "This file can't be imported"}
            message={flow.errorMessage}
          />
          <Button
            label={flow.isLoading ? "Reading the file" : "Choose a file"}
            icon="document-attach-outline"
            isBusy={flow.isLoading}
            onPress={flow.pickFile}
          />
          <AppText variant="caption" color="muted">
            Import staff before their timetable. {IMPORT_LIMITS_TEXT}
          </AppText>
        </Card>
        <DownloadCard
          type="template"
          title="Templates"
          description="Empty files with the right columns."
        />
        <DownloadCard
          type="export"
          title="Export"
          description="Your roster as it is today. Edit it and import it again."
        />
      </ScrollBody>
    </Screen>
  );
}
