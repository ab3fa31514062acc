import { usePresetStore } from "../stores/presetStore";
import Notice from "./Notice";

const TEXTS = {
  notRead: "Your saved presets could not be read. Close the app and open it again.",
  allInvalid: "Your saved presets could not be read, so the built-in ones are shown.",
  someInvalid: "Some of your saved presets could not be read. The others are shown.",
};

export default function UnreadablePresetsNotice() {
  return <Notice isError text={TEXTS[usePresetStore((state) => state.fault)]} />;
}
