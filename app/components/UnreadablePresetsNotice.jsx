import { usePresetStore } from "../stores/presetStore";
import Notice from "./Notice";

export default function UnreadablePresetsNotice() {
  const isUnreadable = usePresetStore((state) => state.isUnreadable);
  if (!isUnreadable) return null;
  return (
    <Notice isError text="Your saved presets could not be read, so the built-in ones are shown." />
  );
}
