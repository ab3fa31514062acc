// Uses the app's screens in Jest as a person does.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { act, createElement } from "react";
import App from "../app/App";
import { useJobStore } from "../app/stores/jobStore";
import { usePresetStore } from "../app/stores/presetStore";
import { storage } from "./fakes/asyncStorage";
import { phone } from "./fakes/phone";

export const PRESETS_KEY = "@photo-resizer/presets";

export const button = (name) => screen.getByRole("button", { name });
export const tap = (element) => act(async () => fireEvent.press(element));
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const storedPresets = async () => JSON.parse(await AsyncStorage.getItem(PRESETS_KEY));

export async function launch(firstText = "Photo Resizer") {
  render(createElement(App));
  await screen.findByText(firstText);
  await act(async () => {});
}

/** As after a force-quit: only storage and files remain. */
export async function relaunch() {
  screen.unmount();
  storage.relaunch();
  for (const store of [useJobStore, usePresetStore]) store.setState(store.getInitialState());
  await launch();
}

export async function convert(presetName, photos) {
  phone.photosToPick = photos;
  await tap(screen.getByText(presetName));
  await tap(button("Choose photos"));
  await screen.findByTestId("results-screen");
  // The list lays itself out once more on a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

/** Holds every encode until the returned function is called. */
export function holdEncodes() {
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  phone.onSave = () => held;
  return resume;
}
