import { ActivityDetailScreen } from "@/app/activities/ActivityDetailScreen";
import { ActivityEditorScreen } from "@/app/activities/ActivityEditorScreen";
import { ADMIN_LINKS } from "@/app/admin/adminLinks";
import { LazyAdminNavigator } from "@/app/admin/LazyAdminNavigator";
import { BroadcastComposerScreen } from "@/app/broadcasts/BroadcastComposerScreen";
import { BroadcastDetailScreen } from "@/app/broadcasts/BroadcastDetailScreen";
import { NewChatScreen } from "@/app/chat/NewChatScreen";
import { ThreadScreen } from "@/app/chat/ThreadScreen";
import { EntryDetailScreen } from "@/app/diary/EntryDetailScreen";
import { EntryEditorScreen } from "@/app/diary/EntryEditorScreen";
import { FamiliesScreen } from "@/app/families/FamiliesScreen";
import { StudentFamilyScreen } from "@/app/families/StudentFamilyScreen";
import { PUBLIC_SCREENS } from "@/app/navigation/publicScreens";
import { toLinkingScreens } from "@/app/navigation/StackContainer";
import { TAB_SCREENS, TabNavigator } from "@/app/navigation/TabNavigator";
import { PhotoViewerScreen } from "@/app/photos/PhotoViewerScreen";
import { ChangePasswordScreen } from "@/app/profile/ChangePasswordScreen";
import { ProfileScreen } from "@/app/profile/ProfileScreen";
import { UnsentScreen } from "@/app/profile/UnsentScreen";
import { REPORT_SCREENS } from "@/app/reports/reportScreens";

export const SIGNED_IN_SCREENS = [
  { name: "Tabs", link: { screens: toLinkingScreens(TAB_SCREENS) }, component: TabNavigator },
  {
    name: "EntryDetail",
    title: "Diary entry",
    link: "diary/:entryId",
    component: EntryDetailScreen,
  },
  {
    name: "EntryEditor",
    title: "Entry editor",
    link: "diary/edit/:draftId",
    component: EntryEditorScreen,
  },
  { name: "Families", title: "Families", link: "families", component: FamiliesScreen },
  {
    name: "StudentFamily",
    title: "Family",
    link: "families/:studentId",
    component: StudentFamilyScreen,
  },
  {
    name: "ActivityDetail",
    title: "Activity",
    link: "activities/:activityId",
    component: ActivityDetailScreen,
  },
  {
    name: "ActivityEditor",
    title: "Activity editor",
    link: "activities/edit/:draftId",
    component: ActivityEditorScreen,
  },
  {
    name: "PhotoViewer",
    title: "Photos",
    link: { path: "photos/:photoKeys", parse: { index: Number } },
    component: PhotoViewerScreen,
  },
  { name: "NewChat", title: "New chat", link: "chat/new", component: NewChatScreen },
  { name: "Thread", title: "Chat", link: "chat/:guardianId", component: ThreadScreen },
  {
    name: "BroadcastComposer",
    title: "New broadcast",
    link: "broadcasts/new",
    component: BroadcastComposerScreen,
  },
  {
    name: "BroadcastDetail",
    title: "Broadcast",
    link: "broadcasts/:broadcastId",
    component: BroadcastDetailScreen,
  },
  { name: "Profile", title: "Profile", link: "profile", component: ProfileScreen },
  {
    name: "ChangePassword",
    title: "Change password",
    link: "profile/password",
    component: ChangePasswordScreen,
  },
  { name: "Unsent", title: "Not sent yet", link: "unsent", component: UnsentScreen },
  {
    name: "Admin",
    title: "Admin setup",
    link: { path: "admin", initialRouteName: "AdminMenu", screens: ADMIN_LINKS },
    component: LazyAdminNavigator,
  },
  ...REPORT_SCREENS,
  ...PUBLIC_SCREENS,
];
