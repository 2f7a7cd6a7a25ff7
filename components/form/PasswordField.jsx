import { useState } from "react";
import { StyleSheet } from "react-native";
import { HiddenUsername } from "@/components/form/CredentialsForm";
import { TextField } from "@/components/form/TextField";
import { IconButton } from "@/components/IconButton";
import { MIN_PASSWORD_LENGTH } from "@/rules/accounts";

/** `hasUsernameField` says that the form already names the account. */
export function PasswordField({ isNew = false, hasUsernameField = !isNew, ...fieldProps }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew && `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      leading={!hasUsernameField && <HiddenUsername />}
      trailing={
        <IconButton
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          label={isShown ? "Hide password" : "Show password"}
          color="muted"
          background={null}
          onPress={() => setIsShown(!isShown)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -10 },
});
