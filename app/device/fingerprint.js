import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/** Text that is equal for equal bytes only. */
export const fingerprint = async (bytes) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)).join();
