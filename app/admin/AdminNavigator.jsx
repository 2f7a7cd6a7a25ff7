import { AdminMenuScreen } from "@/app/admin/AdminMenuScreen";
import { ADMIN_SCREENS } from "@/app/admin/adminScreens";
import { ScreenStack } from "@/app/navigation/StackContainer";
import { AdminSidebar } from "@/components/admin/AdminSidebar";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SplitView } from "@/components/layout/SplitView";
import { useIsWide } from "@/hooks/useIsWide";

const SIDEBAR_WIDTH = 256;

const SCREENS = [
  { name: "AdminMenu", title: "Admin setup", component: AdminMenuScreen },
  ...ADMIN_SCREENS,
];

export function AdminNavigator() {
  const isWide = useIsWide();

  function renderLayout({ state, navigation, children }) {
    const menu = (
      <Screen title="Admin setup" leading="none">
        <ScrollBody>
          <AdminSidebar
            screens={ADMIN_SCREENS}
            activeName={state.routes[1]?.name}
            onOpen={(name) => navigation.reset({ routes: [{ name: "AdminMenu" }, { name }] })}
          />
        </ScrollBody>
      </Screen>
    );
    return (
      <SplitView list={isWide && menu} listWidth={SIDEBAR_WIDTH}>
        {children}
      </SplitView>
    );
  }

  return <ScreenStack screens={SCREENS} layout={renderLayout} />;
}
