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
  const [isSaved, setSaved] = useState(false);
  const [heldAction, setHeldAction] = useState(null);

  const isChanged = Object.keys(form).some((field) => form[field] !== initial[field]);
  const { values, errors } = readForm(form);

  usePreventRemove(isChanged && !isSaved, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function save() {
    // Saving nothing must not make the preset newer than another device's real edit.
    if (isChanged && !isSaved) await usePresetStore.getState().save(preset?.id, values);
    setSaved(true);
  }

  return {
    form,
    setterOf: (field) => (value) => setForm((current) => ({ ...current, [field]: value })),
    // A new, untouched form does not open with a complaint.
    errors: isChanged ? errors : {},
    isValid: values !== null,
    save: () => run(save),
    notice,
    leaving: heldAction && {
      discard: () => navigation.dispatch(heldAction),
      stay: () => setHeldAction(null),
    },
  };
}
