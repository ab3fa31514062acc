import { useShallow } from "zustand/react/shallow";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import IconButton from "../components/IconButton";
import IconLine from "../components/IconLine";
import JobRow from "../components/JobRow";
import Label from "../components/Label";
import ListBody from "../components/ListBody";
import NoPresets from "../components/NoPresets";
import Notice from "../components/Notice";
import PresetChoice from "../components/PresetChoice";
import Screen from "../components/Screen";
import Section from "../components/Section";
import UnreadablePresetsNotice from "../components/UnreadablePresetsNotice";
import usePhotoPick from "../hooks/usePhotoPick";
import usePresetActions from "../hooks/usePresetActions";
import { useJobStore } from "../stores/jobStore";
import { usePresetStore } from "../stores/presetStore";
import { nameWithLimits } from "../utils/presets/limits";
import { presetInUse } from "../utils/presets/presetList";

const ROWS_IN_SIGHT = 4;

export default function HomeScreen({ navigation }) {
  const presets = usePresetStore((state) => state.presets);
  const selected = usePresetStore(presetInUse);
  // Not the jobs themselves, or Home would render again behind every photo.
  const jobIds = useJobStore(useShallow(({ jobs }) => jobs.map(({ id }) => id)));
  const { choosePhotos, isPreparing } = usePhotoPick();
  const { selectPreset, createPreset, restoreBuiltIns, notice } = usePresetActions();

  const footer = (
    <>
      <Notice {...notice} />
      {selected && jobIds.length + presets.length > ROWS_IN_SIGHT && (
        <IconLine
          icon="radio-button-on"
          iconTone="accent"
          text={`Preset: ${nameWithLimits(selected)}`}
        />
      )}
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

  const header = (
    <>
      <UnreadablePresetsNotice />
      {jobIds.length > 0 ? (
        <Section title="Kept until the app restarts">
          {jobIds.map((jobId, index) => (
            <JobRow
              key={jobId}
              jobId={jobId}
              isLast={index === 0}
              disabled={isPreparing}
              onPress={() => navigation.navigate("Results", { jobId })}
            />
          ))}
        </Section>
      ) : (
        selected && (
          <Label tone="muted">
            Fit photos to a limit and remove their location, camera and time data. Each finished
            file is read back to prove it.
          </Label>
        )
      )}
      {selected && (
        <Label font="label" tone="muted" level={2}>
          Choose a preset
        </Label>
      )}
    </>
  );

  return (
    <Screen title="Photo Resizer" action={gear} footer={footer}>
      <ListBody
        // A new job scrolls back to the top, where it is listed.
        key={jobIds.length}
        role={selected && "radiogroup"}
        aria-label={selected && "Preset"}
        data={presets}
        renderItem={({ item }) => (
          <PresetChoice
            preset={item}
            isSelected={item === selected}
            disabled={isPreparing}
            onPress={() => selectPreset(item.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={NoPresets}
        ListFooterComponent={
          selected && (
            <IconLine
              icon="lock-closed-outline"
              text="Photos stay on this device. Originals are never changed."
            />
          )
        }
      />
    </Screen>
  );
}
