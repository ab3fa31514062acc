import Button from "../components/Button";
import IconLine from "../components/IconLine";
import Label from "../components/Label";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import ScrollBody from "../components/ScrollBody";
import Section from "../components/Section";
import useAnnouncement from "../hooks/useAnnouncement";

const ICONS = {
  added: "add-circle-outline",
  updated: "sync-outline",
  skipped: "remove-circle-outline",
};

export default function ImportResultScreen({ navigation, route }) {
  const { counts = {}, error } = route.params;
  const lines = Object.keys(counts).map((outcome) => ({
    icon: ICONS[outcome],
    text: `${counts[outcome]} ${outcome}`,
  }));
  const announced = useAnnouncement(lines.map(({ text }) => text).join(", "));

  return (
    <Screen
      title="Import result"
      onBack={navigation.goBack}
      footer={<Button kind="primary" label="Done" onPress={navigation.goBack} />}
    >
      <ScrollBody>
        {error ? (
          <Notice isError testID="import-error" text={`${error} Nothing was changed.`} />
        ) : (
          <>
            <Section {...announced} title="Presets in the backup">
              {lines.map((line) => (
                <IconLine key={line.icon} {...line} tone="text" iconTone="accent" />
              ))}
            </Section>
            <Label font="detail" tone="muted">
              A preset is skipped when this device has the same or a newer version of it.
            </Label>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
