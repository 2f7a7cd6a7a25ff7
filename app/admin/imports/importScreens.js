import { ImportScreen } from "@/app/admin/imports/ImportScreen";

export const IMPORT_SCREENS = [
  {
    name: "AdminImport",
    title: "Import",
    component: ImportScreen,
    menu: {
      group: "Your school",
      icon: "cloud-upload-outline",
      description: "Students, staff and timetables from a file",
    },
  },
];
