import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { storedPresetsSchema, storedSettingsSchema } from "../utils/presets/schema";

export const MALFORMED = Symbol("malformed");

const storedValue = (key, schema) => ({
  /** Resolves to the value, to null if none is stored, or to MALFORMED. Rejects if storage fails. */
  async read() {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    return success ? output : MALFORMED;
  },
  write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
});

export const storedPresets = storedValue("@photo-resizer/presets", storedPresetsSchema);
export const storedSettings = storedValue("@photo-resizer/settings", storedSettingsSchema);
