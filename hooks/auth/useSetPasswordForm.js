import { useEffect, useState } from "react";
import * as v from "valibot";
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
      const shouldSignIn = isStaff && !sessionManager.store.getState().session;
      await postMailedCode(sendRequest, ENDPOINTS.resetPassword, { password });
      clearMailedLink();
      try {
        if (shouldSignIn) await sessionManager.signIn({ email, password });
      } finally {
        setIsSaved(true);
      }
    },
  });
  return { form, account, linkErrorMessage, isSaved };
}
