import EmptyState from "./EmptyState";

export default function NoPresets() {
  return (
    <EmptyState
      icon="options-outline"
      title="No presets"
      text="A preset holds the limits for your photos. Create one, or restore the four built-in ones."
    />
  );
}
