import { KB, MB } from "../units.js";

export const UNIT_BYTES = { KB, MB };

/** Rounds down, so that a limit is never looser than what was typed. */
export const bytesIn = (amount, unit) => Math.floor(amount * UNIT_BYTES[unit]);

/** The shortest `{ amount, unit }` that gives exactly these bytes when typed back in. */
export function sizeAsTyped(bytes) {
  for (const unit of bytes >= MB ? ["MB", "KB"] : ["KB"]) {
    const amount = Number((bytes / UNIT_BYTES[unit]).toFixed(2));
    if (bytesIn(amount, unit) === bytes) return { amount: String(amount), unit };
  }
  // Three decimals would read as thousands; four state any number of bytes.
  return { amount: (Math.ceil((bytes / KB) * 1e4) / 1e4).toFixed(4), unit: "KB" };
}

/** As in "≤1 MB, 2000 px". */
export function describeLimits({ maxBytes, maxLongEdgePx }) {
  const size = maxBytes && sizeAsTyped(maxBytes);
  return [size && `≤${size.amount} ${size.unit}`, maxLongEdgePx && `${maxLongEdgePx} px`]
    .filter(Boolean)
    .join(", ");
}

export const nameWithLimits = (preset) => `${preset.name} (${describeLimits(preset)})`;
