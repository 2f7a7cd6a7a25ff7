import { SignInScreen } from "@/app/auth/SignInScreen";
import { PUBLIC_SCREENS } from "@/app/navigation/publicScreens";
import { StackContainer } from "@/app/navigation/StackContainer";

export const SIGNED_OUT_SCREENS = [
  { name: "SignIn", title: "Sign in", link: "", component: SignInScreen },
  ...PUBLIC_SCREENS,
];

export function SignedOutNavigator() {
  return <StackContainer screens={SIGNED_OUT_SCREENS} />;
}
