import { useState } from "react";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import ConfirmDialog from "../components/ConfirmDialog";
import Label from "../components/Label";
import NoPresets from "../components/NoPresets";
import Notice from "../components/Notice";
import PresetRow from "../components/PresetRow";
import Screen from "../components/Screen";
import ScrollBody from "../components/ScrollBody";
import Section from "../components/Section";
import UnreadablePresetsNotice from "../components/UnreadablePresetsNotice";
import usePresetActions from "../hooks/usePresetActions";
import { usePresetStore } from "../stores/presetStore";

export default function PresetsScreen({ navigation }) {
  const presets = usePresetStore((state) => state.presets);
  const actions = usePresetActions();
  const [toDelete, setToDelete] = useState(null);

  const footer = (
    <>
      <Notice {...actions.notice} />
      <Button kind="primary" icon="add" label="New preset" onPress={actions.createPreset} />
    </>
  );

  return (
    <Screen title="Presets" onBack={navigation.goBack} footer={footer}>
      <ScrollBody>
        <UnreadablePresetsNotice />
        <Section>
          {presets.length === 0 && <NoPresets />}
          {presets.map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              onEdit={() => navigation.navigate("PresetEditor", { preset })}
              onDelete={() => setToDelete(preset)}
            />
          ))}
          <Button icon="refresh" label="Restore built-ins" onPress={actions.restoreBuiltIns} />
        </Section>
        <Section title="Backup">
          <Label font="detail" tone="muted">
            A backup holds presets only. Importing one merges it with the presets here.
          </Label>
          <ButtonRow>
            <Button label="Export backup" onPress={actions.exportBackup} />
            <Button label="Import backup" onPress={actions.importBackup} />
          </ButtonRow>
        </Section>
      </ScrollBody>
      {toDelete && (
        <ConfirmDialog
          title="Delete this preset?"
          text={`“${toDelete.name}” will be removed from this device.`}
          cancelLabel="Cancel"
          confirmLabel="Delete"
          onCancel={() => setToDelete(null)}
          onConfirm={() => {
            setToDelete(null);
            actions.removePreset(toDelete.id);
          }}
        />
      )}
    </Screen>
  );
}
