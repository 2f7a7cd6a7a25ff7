import { deleteExpiredCredentials } from "./deleteExpiredCredentials.js";
import { sendInvitationMail, sendResetMail } from "./passwordMail.js";
import { registerPasswordRoutes } from "./passwordRoutes.js";
import { registerSessionRoutes } from "./sessionRoutes.js";

export const accountsFeature = {
  routes: [registerSessionRoutes, registerPasswordRoutes],
  jobs: {
    send_invitation_mail: sendInvitationMail,
    send_reset_mail: sendResetMail,
    delete_expired_credentials: deleteExpiredCredentials,
  },
  schedules: { delete_expired_credentials: "7 * * * *" },
};
