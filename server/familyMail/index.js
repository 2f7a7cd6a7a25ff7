import { deleteOldFamilyMail } from "./links.js";
import { registerFamilyPageRoutes } from "./routes.js";
import { sendDueMail } from "./sendDueMail.js";

export const familyMailFeature = {
  routes: [registerFamilyPageRoutes],
  jobs: { send_family_mail: sendDueMail, delete_old_family_mail: deleteOldFamilyMail },
  // The sender schedules its own next run; the cron entry restarts it after a crash.
  schedules: { send_family_mail: "* * * * *", delete_old_family_mail: "23 2 * * *" },
};
