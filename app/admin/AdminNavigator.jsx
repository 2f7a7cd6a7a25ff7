import { AdminMenuScreen } from "@/app/admin/AdminMenuScreen";
import { ADMIN_SCREENS } from "@/app/admin/adminScreens";
import { ScreenStack } from "@/app/navigation/StackContainer";
import { AdminMenu } from "@/components/admin/AdminMenu";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SplitView } from "@/components/layout/SplitView";
import { useIsWide } from "@/hooks/useIsWide";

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
          <AdminMenu
            screens={ADMIN_SCREENS}
            activeName={state.routes[1]?.name}
            onOpen={(name) => navigation.reset({ routes: [{ name: "AdminMenu" }, { name }] })}
          />
        </ScrollBody>
      </Screen>
    );
    return <SplitView list={isWide && menu}>{children}</SplitView>;
  }

  return <ScreenStack screens={SCREENS} layout={renderLayout} />;
}
