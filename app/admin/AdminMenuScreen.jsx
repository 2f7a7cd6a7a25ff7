import { ADMIN_SCREENS } from "@/app/admin/adminScreens";
import { AdminMenu } from "@/components/admin/AdminMenu";
import { SetupChecklist } from "@/components/admin/SetupChecklist";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { useSetupSteps } from "@/hooks/admin/useSetupSteps";
import { useIsWide } from "@/hooks/useIsWide";

export function AdminMenuScreen({ navigation }) {
  const { schoolQuery, steps, nextStep } = useSetupSteps();
  const isWide = useIsWide();
  const openScreen = (name) => navigation.navigate(name);

  return (
    <Screen title={isWide ? "Overview" : "Admin setup"} leading={isWide ? "none" : "back"}>
      <ScrollBody onRefresh={schoolQuery.refetch}>
        {(nextStep || isWide) && (
          <QueryView query={schoolQuery}>
            {(school) => (
              <SetupChecklist steps={steps} counts={school.counts} onOpen={openScreen} />
            )}
          </QueryView>
        )}
        {!isWide && <AdminMenu screens={ADMIN_SCREENS} onOpen={openScreen} />}
      </ScrollBody>
    </Screen>
  );
}
