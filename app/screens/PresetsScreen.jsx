import { useState } from "react";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import ConfirmDialog from "../components/ConfirmDialog";
import Label from "../components/Label";
import ListBody from "../components/ListBody";
import NoPresets from "../components/NoPresets";
import Notice from "../components/Notice";
import PresetRow from "../components/PresetRow";
import Screen from "../components/Screen";
import Section from "../components/Section";
import UnreadablePresetsNotice from "../components/UnreadablePresetsNotice";
import usePresetActions from "../hooks/usePresetActions";
import { usePresetStore } from "../stores/presetStore";
import { editedBuiltIns } from "../utils/presets/presetList";

export default function PresetsScreen({ navigation }) {
  const presets = usePresetStore((state) => state.presets);
  const actions = usePresetActions();
  const [question, setQuestion] = useState(null);

  const remove = ({ id, name }) =>
    setQuestion({
      title: "Delete this preset?",
      text: `“${name}” will be removed from this device.`,
      confirmLabel: "Delete",
      onConfirm: () => actions.removePreset(id),
    });

  function restore() {
    const names = editedBuiltIns(presets).map(({ name }) => `“${name}”`);
    if (names.length === 0) return actions.restoreBuiltIns();
    setQuestion({
      title: "Restore the built-in presets?",
      text: `Your changes to ${names.join(", ")} will be lost.`,
      confirmLabel: "Restore",
      onConfirm: actions.restoreBuiltIns,
    });
  }

  const footer = (
    <>
      <Notice {...actions.notice} />
      <Button kind="primary" icon="add" label="New preset" onPress={actions.createPreset} />
    </>
  );

  // Above the list, whose end can be far away.
  const header = (
    <>
      <UnreadablePresetsNotice />
      <Section>
        <ButtonRow>
          <Button label="Export backup" onPress={actions.exportBackup} />
          <Button label="Import backup" onPress={actions.importBackup} />
          <Button icon="refresh" label="Restore built-ins" onPress={restore} />
        </ButtonRow>
        <Label font="detail" tone="muted">
          A backup holds presets only. Importing one merges it with the presets here.
        </Label>
      </Section>
      <Label font="label" tone="muted" level={2}>
        On this device
      </Label>
    </>
  );

  return (
    <Screen title="Presets" onBack={navigation.goBack} footer={footer}>
      <ListBody
        data={presets}
        renderItem={({ item: preset }) => (
          <PresetRow
            preset={preset}
            onEdit={() => navigation.navigate("PresetEditor", { preset })}
            onDelete={() => remove(preset)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={NoPresets}
      />
      {question && (
        <ConfirmDialog
          {...question}
          cancelLabel="Cancel"
          onCancel={() => setQuestion(null)}
          onConfirm={() => {
            setQuestion(null);
            question.onConfirm();
          }}
        />
      )}
    </Screen>
  );
}
