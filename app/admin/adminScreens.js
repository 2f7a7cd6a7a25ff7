import { IMPORT_SCREENS } from "@/app/admin/imports/importScreens";
import { OFFICE_SCREENS } from "@/app/admin/office/officeScreens";
import { RECORD_SCREENS } from "@/app/admin/records/recordScreens";
import { SETUP_SCREENS } from "@/app/admin/setup/setupScreens";

/** A screen with `menu: { group, icon, description }` is listed in the admin menu. */
export const ADMIN_SCREENS = [
  ...SETUP_SCREENS,
  ...IMPORT_SCREENS,
  ...OFFICE_SCREENS,
  ...RECORD_SCREENS,
];
