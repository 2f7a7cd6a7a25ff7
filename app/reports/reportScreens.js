import { RegisterHistoryScreen } from "@/app/reports/RegisterHistoryScreen";
import { ReportScreen } from "@/app/reports/ReportScreen";

export const REPORT_SCREENS = [
  { name: "Report", title: "Reports", link: "reports", component: ReportScreen },
  {
    name: "RegisterHistory",
    title: "Register history",
    link: "reports/registers/:registerId",
    component: RegisterHistoryScreen,
  },
];
