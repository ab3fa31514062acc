import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { usePresetStore } from "../stores/presetStore";
import { formOf, readForm } from "../utils/presets/presetForm";
import useAction from "./useAction";

/** The editor's state. Leaving with unsaved changes waits in `leaving` for the user's answer. */
export default function usePresetForm(preset) {
  const navigation = useNavigation();
  const { run, notice } = useAction();
  const [initial] = useState(() => formOf(preset));
  const [form, setForm] = useState(initial);
  const [isNameTouched, setNameTouched] = useState(Boolean(preset));
  const [isSaved, setSaved] = useState(false);
  const [heldAction, setHeldAction] = useState(null);

  const isChanged = Object.keys(form).some((field) => form[field] !== initial[field]);
  const { values, errors, maxBytes } = readForm(form);

  usePreventRemove(isChanged && !isSaved, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function save() {
    if (isChanged && !isSaved) await usePresetStore.getState().save(preset?.id, values);
    setSaved(true);
  }

  return {
    form,
    setterOf: (field) => (value) => {
      if (field === "name") setNameTouched(true);
      setForm((current) => ({ ...current, [field]: value }));
    },
    // A new preset's name is the only field that starts out invalid.
    errors: isNameTouched ? errors : { ...errors, name: undefined },
    maxBytes,
    isValid: values !== null,
    save: () => run(save),
    notice,
    leaving: heldAction && {
      discard: () => navigation.dispatch(heldAction),
      stay: () => setHeldAction(null),
    },
  };
}
