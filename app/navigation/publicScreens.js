import { ForgotPasswordScreen } from "@/app/auth/ForgotPasswordScreen";
import { SetPasswordScreen } from "@/app/auth/SetPasswordScreen";
import { PrivacyScreen } from "@/app/profile/PrivacyScreen";

/** Screens that open whether or not anyone is signed in. */
export const PUBLIC_SCREENS = [
  {
    name: "ForgotPassword",
    title: "Forgot password",
    link: "forgot-password",
    component: ForgotPasswordScreen,
  },
  {
    name: "SetPassword",
    title: "Choose a password",
    link: "set-password",
    component: SetPasswordScreen,
  },
  { name: "Privacy", title: "Privacy", link: "privacy", component: PrivacyScreen },
];
