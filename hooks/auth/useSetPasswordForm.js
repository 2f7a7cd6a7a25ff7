import { useState } from "react";
import { Linking, Platform } from "react-native";
import * as v from "valibot";
import { ENDPOINTS } from "@/config/endpoints";
import { useServices } from "@/contexts/ServicesContext";
import { useApiForm } from "@/hooks/useApiForm";
import { resetPasswordSchema } from "@/rules/accounts";

// The code is in the link's fragment, which navigation does not parse.
async function readMailedCode() {
  const url = Platform.OS === "web" ? window.location.href : await Linking.getInitialURL();
  return url?.split("#code=")[1] ?? "";
}

export function useSetPasswordForm() {
  const { sendRequest } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const form = useApiForm({
    schema: v.pick(resetPasswordSchema, ["password"]),
    defaultValues: { password: "" },
    async onSubmit({ password }) {
      await sendRequest({
        method: "POST",
        path: ENDPOINTS.resetPassword,
        body: { password, code: await readMailedCode() },
      });
      setIsSaved(true);
    },
  });
  return { form, isSaved };
}
