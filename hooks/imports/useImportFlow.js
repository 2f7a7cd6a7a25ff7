import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useImportApplication } from "@/hooks/imports/useImportApplication";
import { useImportPreview } from "@/hooks/imports/useImportPreview";
import { useAction } from "@/hooks/useAction";
import { IMPORT_LIMIT_MESSAGES, MAX_IMPORT_BYTES } from "@/rules/imports";
import { pickDocumentFile } from "@/services/device/documentPicker";
import { UserError } from "@/services/errors";

const INITIAL_STATE = { file: null, options: {}, isReviewing: false, result: null };
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

function getStep({ isReviewing, result }, preview) {
  if (result) return "result";
  if (!preview) return "choose";
  return isReviewing ? "review" : "check";
}

/** Another sheet or kind of file makes the answers that follow from it meaningless. */
function mergeOptions(options, changes) {
  if (changes.sheet) return changes;
  if (changes.kind) return { sheet: options.sheet, ...changes };
  return { ...options, ...changes };
}

/** One import, from choosing a file to its result. `step` is "choose", "check", "review" or "result". */
export function useImportFlow() {
  const navigation = useNavigation();
  const [state, setState] = useState(INITIAL_STATE);
  const { file, options, isReviewing, result } = state;
  const upload = useImportPreview();
  const preview = file && upload.loaded?.file === file ? upload.loaded.preview : null;
  const application = useImportApplication(preview?.id, (applied) =>
    setState({ ...INITIAL_STATE, result: applied }),
  );

  useEffect(() => () => file?.release(), [file]);

  const picker = useAction(async () => {
    const pickedFile = await pickDocumentFile();
    if (!pickedFile) return;
    setState({ ...INITIAL_STATE, file: pickedFile });
    if (pickedFile.size > MAX_IMPORT_BYTES) throw new UserError(IMPORT_LIMIT_MESSAGES.bytes);
    await upload.load(pickedFile, INITIAL_STATE.options);
  });

  function changeOptions(changes) {
    if (application.isPending) return;
    const nextOptions = mergeOptions(options, changes);
    setState({ ...state, options: nextOptions });
    upload.load(file, nextOptions);
  }

  function goBack() {
    if (!application.isPending)
      setState(isReviewing ? { ...state, isReviewing: false } : INITIAL_STATE);
  }

  usePreventRemove(Boolean(preview), ({ data }) =>
    BACK_ACTION_TYPES.includes(data.action.type) ? goBack() : navigation.dispatch(data.action),
  );

  return {
    step: getStep(state, preview),
    fileName: file?.name,
    options,
    preview,
    result,
    application,
    isLoading: upload.isPending,
    errorMessage: picker.errorMessage ?? (file && upload.errorMessage),
    pickFile: picker.run,
    reloadPreview: () => upload.load(file, options),
    startReview: () => setState({ ...state, isReviewing: true }),
    goBack,
    changeOptions,

    /** Merges `entries` into an option that is an object, such as `columns`. */
    setEntries: (option, entries) =>
      changeOptions({ [option]: { ...options[option], ...entries } }),

    /** Adds `values` to, or removes them from, an option that is a list, such as `excluded_rows`. */
    setMembership(option, values, isMember, currentValues = options[option]) {
      const members = new Set(currentValues);
      values.forEach((value) => (isMember ? members.add(value) : members.delete(value)));
      changeOptions({ [option]: [...members] });
    },
  };
}
