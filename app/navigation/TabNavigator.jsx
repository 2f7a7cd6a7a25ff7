import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { enableScreens } from "react-native-screens";
import { ActivitiesTab } from "@/app/activities/ActivitiesTab";
import { AttendanceTab } from "@/app/attendance/AttendanceTab";
import { BroadcastsTab } from "@/app/broadcasts/BroadcastsTab";
import { ChatTab } from "@/app/chat/ChatTab";
import { DiaryTab } from "@/app/diary/DiaryTab";
import { HomeTab } from "@/app/home/HomeTab";
import { renderScreenLayout } from "@/app/navigation/StackContainer";
import { TabBar } from "@/components/navigation/TabBar";

// Off by default in a browser, where tabs in the background would then stay reachable by keyboard.
enableScreens();

const Tabs = createBottomTabNavigator();

export const TAB_SCREENS = [
  { name: "Home", link: "", component: HomeTab },
  { name: "Diary", link: "diary", component: DiaryTab },
  { name: "Attendance", link: "attendance", component: AttendanceTab },
  { name: "Activities", link: "activities", component: ActivitiesTab },
  { name: "Chat", link: "chat", component: ChatTab },
  { name: "Broadcasts", link: "broadcasts", component: BroadcastsTab },
];

const renderTabBar = ({ state, navigation }) => (
  <TabBar activeName={state.routeNames[state.index]} onSelect={navigation.navigate} />
);

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="firstRoute"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: name }} />
      ))}
    </Tabs.Navigator>
  );
}
