import { Platform } from "react-native";

const IS_BROWSER = Platform.OS === "web";

/** A browser's password manager needs a form element around the fields. A phone needs none. */
export function CredentialsForm({ children }) {
  if (!IS_BROWSER) return children;
  return (
    <form style={{ display: "contents" }} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}

/** Tells a browser's password manager which account a new password belongs to. */
export function HiddenUsername({ value = "" }) {
  if (!IS_BROWSER) return null;
  return <input hidden readOnly autoComplete="username" value={value} />;
}
