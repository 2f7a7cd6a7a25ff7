import { useEffect, useState } from "react";
import * as v from "valibot";
import { useStore } from "zustand";
import { ENDPOINTS } from "@/config/endpoints";
import { useServices } from "@/contexts/ServicesContext";
import { useApiForm } from "@/hooks/useApiForm";
import { resetPasswordSchema } from "@/rules/accounts";
import { clearMailedLink, readMailedCode } from "@/services/device/mailedLink";

async function postMailedCode(sendRequest, path, fields) {
  return sendRequest({ method: "POST", path, body: { ...fields, code: await readMailedCode() } });
}

export function useSetPasswordForm() {
  const { sendRequest, sessionManager } = useServices();
  const { session } = useStore(sessionManager.store);
  const [account, setAccount] = useState(null);
  const [linkErrorMessage, setLinkErrorMessage] = useState(null);
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    // A network error is left for the submit to report.
    postMailedCode(sendRequest, ENDPOINTS.checkPasswordCode).then(setAccount, (error) =>
      setLinkErrorMessage(error.details?.fields?.code),
    );
  }, [sendRequest]);

  const form = useApiForm({
    schema: v.pick(resetPasswordSchema, ["password"]),
    defaultValues: { password: "" },
    async onSubmit({ password }) {
      const { email, is_staff: isStaff } =
        account ?? (await postMailedCode(sendRequest, ENDPOINTS.checkPasswordCode));
      await postMailedCode(sendRequest, ENDPOINTS.resetPassword, { password });
      clearMailedLink();
      try {
        if (isStaff && !session) await sessionManager.signIn({ email, password });
      } finally {
        setIsSaved(true);
      }
    },
  });
  const signedInEmail = session?.initialProfile.user.email;
  return { form, account, signedInEmail, linkErrorMessage, isSaved };
}
