import Button from "../components/Button";
import ConfirmDialog from "../components/ConfirmDialog";
import Field from "../components/Field";
import FieldError from "../components/FieldError";
import Label from "../components/Label";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import ScrollBody from "../components/ScrollBody";
import Toggle from "../components/Toggle";
import UnitChoice from "../components/UnitChoice";
import usePresetForm from "../hooks/usePresetForm";
import { countOf } from "../utils/units";

export default function PresetEditorScreen({ navigation, route }) {
  const preset = route.params?.preset;
  const { form, setterOf, errors, maxBytes, isValid, save, notice, leaving } =
    usePresetForm(preset);

  const footer = (
    <>
      <Notice {...notice} />
      <Button kind="primary" label="Save" disabled={!isValid} onPress={save} />
    </>
  );

  return (
    <Screen
      title={preset ? "Edit preset" : "New preset"}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        <Field
          label="Name"
          placeholder="Required"
          value={form.name}
          error={errors.name}
          onChangeText={setterOf("name")}
        />
        <Toggle label="Limit long edge" isOn={form.limitsEdge} onChange={setterOf("limitsEdge")}>
          <Field
            label="Long edge"
            hint="in px"
            inputMode="numeric"
            value={form.edge}
            error={errors.edge}
            onChangeText={setterOf("edge")}
          />
        </Toggle>
        <Toggle label="Limit file size" isOn={form.limitsSize} onChange={setterOf("limitsSize")}>
          <Field
            label="File size"
            hint={`in ${form.unit}`}
            inputMode="decimal"
            value={form.size}
            error={errors.size}
            onChangeText={setterOf("size")}
          >
            <UnitChoice value={form.unit} onChange={setterOf("unit")} />
          </Field>
          {!errors.size && (
            <Label
              font="detail"
              tone="muted"
            >{`At most ${countOf(maxBytes, "byte")} (1 KB is 1024 bytes)`}</Label>
          )}
        </Toggle>
        <FieldError text={errors.limits} />
      </ScrollBody>
      {leaving && (
        <ConfirmDialog
          title="Discard your changes?"
          text="This preset has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={leaving.stay}
          onConfirm={leaving.discard}
        />
      )}
    </Screen>
  );
}
