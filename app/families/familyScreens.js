import { FamiliesScreen } from "@/app/families/FamiliesScreen";
import { StudentFamilyScreen } from "@/app/families/StudentFamilyScreen";

export const FAMILY_SCREENS = [
  { name: "Families", title: "Families", link: "families", component: FamiliesScreen },
  {
    name: "StudentFamily",
    title: "Family",
    link: "families/:studentId",
    component: StudentFamilyScreen,
  },
];
