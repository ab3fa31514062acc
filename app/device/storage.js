import AsyncStorage from "@react-native-async-storage/async-storage";
import CRC32 from "crc-32";

const storedText = (key) => ({
  /** Resolves to null if nothing is stored, and rejects if storage fails. */
  read: () => AsyncStorage.getItem(key),

  async replace(previous, text) {
    try {
      await AsyncStorage.setItem(key, text);
    } catch (error) {
      // iOS would go on answering with the text that it failed to store.
      await (previous === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, previous));
      throw error;
    }
  },

  setAside: (text) => AsyncStorage.setItem(`${key}-unreadable-${CRC32.str(text) >>> 0}`, text),
});

export const storedPresets = storedText("@photo-resizer/presets");
export const storedSettings = storedText("@photo-resizer/settings");
