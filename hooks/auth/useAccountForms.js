import { useState } from "react";
import { Linking, Platform } from "react-native";
import * as v from "valibot";
import { useStore } from "zustand";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { useGoBack } from "@/hooks/useGoBack";
import {
  changePasswordSchema,
  forgotPasswordSchema,
  loginSchema,
  resetPasswordSchema,
} from "@/rules/accounts";

export function useSignInForm() {
  const { sessionManager } = useServices();
  const hasExpired = useStore(sessionManager.store, (state) => state.hasExpired);
  const form = useApiForm({
    schema: loginSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: sessionManager.signIn,
  });
  return { form, hasExpired };
}

export function useForgotPasswordForm() {
  const { sendRequest } = useServices();
  const [sentTo, setSentTo] = useState(null);
  const form = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: "" },
    async onSubmit(body) {
      await sendRequest({ method: "POST", path: ENDPOINTS.forgotPassword, body });
      setSentTo(body.email);
    },
  });
  return { form, sentTo };
}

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

export function useChangePasswordForm() {
  const { api } = useSession();
  const goBack = useGoBack();
  return useApiForm({
    schema: changePasswordSchema,
    defaultValues: { current_password: "", password: "" },
    async onSubmit(body) {
      await api.post(ENDPOINTS.changePassword, body);
      showToast("Password changed");
      goBack();
    },
  });
}
