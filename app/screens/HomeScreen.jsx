import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import IconButton from "../components/IconButton";
import IconLine from "../components/IconLine";
import Label from "../components/Label";
import NoPresets from "../components/NoPresets";
import Notice from "../components/Notice";
import PresetChoice from "../components/PresetChoice";
import Screen from "../components/Screen";
import ScrollBody from "../components/ScrollBody";
import Section from "../components/Section";
import UnreadablePresetsNotice from "../components/UnreadablePresetsNotice";
import usePhotoPick from "../hooks/usePhotoPick";
import usePresetActions from "../hooks/usePresetActions";
import { useJobStore } from "../stores/jobStore";
import { usePresetStore } from "../stores/presetStore";
import { presetInUse } from "../utils/presets/presetList";

export default function HomeScreen({ navigation }) {
  const presets = usePresetStore((state) => state.presets);
  const selected = usePresetStore(presetInUse);
  const lastJobId = useJobStore(({ jobs }) => jobs[0]?.id);
  const { choosePhotos, isPreparing } = usePhotoPick();
  const { selectPreset, createPreset, restoreBuiltIns, notice } = usePresetActions();

  const footer = (
    <>
      <Notice {...notice} />
      {selected ? (
        <Button
          kind="primary"
          icon="images-outline"
          label={isPreparing ? "Preparing photos…" : "Choose photos"}
          isWorking={isPreparing}
          onPress={choosePhotos}
        />
      ) : (
        <ButtonRow>
          <Button label="Restore built-ins" onPress={restoreBuiltIns} />
          <Button kind="primary" icon="add" label="New preset" onPress={createPreset} />
        </ButtonRow>
      )}
    </>
  );
  const gear = (
    <IconButton
      icon="settings-outline"
      label="Presets"
      disabled={isPreparing}
      onPress={() => navigation.navigate("Presets")}
    />
  );

  return (
    <Screen title="Photo Resizer" action={gear} footer={footer}>
      <ScrollBody>
        <UnreadablePresetsNotice />
        {selected ? (
          <>
            <Label tone="muted">
              Fit photos to a limit and remove their location, camera and time data. Each finished
              file is read back to prove it.
            </Label>
            <Section title="What are they for?" role="radiogroup" aria-label="Preset">
              {presets.map((preset) => (
                <PresetChoice
                  key={preset.id}
                  preset={preset}
                  isSelected={preset === selected}
                  disabled={isPreparing}
                  onPress={() => selectPreset(preset.id)}
                />
              ))}
            </Section>
            <IconLine
              icon="lock-closed-outline"
              text="Photos stay on this device. Originals are never changed."
            />
          </>
        ) : (
          <NoPresets />
        )}
        {lastJobId && (
          <ButtonRow>
            <Button
              icon="time-outline"
              label="Last results"
              disabled={isPreparing}
              onPress={() => navigation.navigate("Results", { jobId: lastJobId })}
            />
          </ButtonRow>
        )}
      </ScrollBody>
    </Screen>
  );
}
