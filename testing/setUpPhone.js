import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { Dimensions, Platform, TurboModuleRegistry } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { useJobStore } from "../app/stores/jobStore";
import { usePresetStore } from "../app/stores/presetStore";
import { discardPhone, phone, resetPhone } from "./fakes/phone";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Node has these and Hermes does not.
for (const name of ["CompressionStream", "DecompressionStream", "DOMParser", "crypto"])
  delete globalThis[name];
delete Intl.Segmenter;
for (const name of ["toSorted", "toReversed"]) delete Array.prototype[name];

const { get: getNativeModule } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "get")
  .mockImplementation((name) =>
    name === "RNShare" ? !phone.isExpoGo || null : getNativeModule(name),
  );

configure({ asyncUtilTimeout: 30000 });

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  resetPhone(Platform.OS);
  await AsyncStorage.clear();
  for (const store of [useJobStore, usePresetStore]) store.setState(store.getInitialState());
});

afterAll(discardPhone);
