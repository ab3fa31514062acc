import * as v from "valibot";
import { Failure } from "../failures.js";
import { MB } from "../units.js";
import { withAdded, withReplaced } from "./presetList.js";
import { backupPresetSchema } from "./schema.js";

export const BACKUP_FILE_NAME = "photo-resizer-presets.json";
const FORMAT_VERSION = 1;

export const writeBackup = (presets, now) =>
  JSON.stringify(
    {
      formatVersion: FORMAT_VERSION,
      exportedAt: new Date(now).toISOString(),
      presets: presets.map(({ sortOrder, ...portable }) => portable),
    },
    null,
    2,
  );

// Not failingAs, which reads a cause from the error's text: a parser's error quotes the file.
function parseJson(bytes) {
  let text;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return JSON.parse(text);
  } catch {
    const expected = text === undefined ? "UTF-8 text" : "valid JSON";
    throw new Failure(`The file is not a preset backup: it is not ${expected}.`);
  }
}

function parsePreset(entry, index) {
  const { success, output, issues } = v.safeParse(backupPresetSchema, entry);
  if (success) return output;
  const name = typeof entry?.name === "string" && entry.name.trim().slice(0, 40);
  throw new Failure(
    `Preset ${index + 1}${name ? ` (“${name}”)` : ""} is not valid. ${issues[0].message}`,
  );
}

/** The presets in a backup file, given as `{ size, bytes() }`. Any fault rejects the whole file. */
export async function readBackup(file) {
  if (file.size === 0) throw new Failure("The file is empty.");
  if (file.size > MB) throw new Failure("The file is too large: a backup is at most 1 MB.");

  const backup = parseJson(await file.bytes());
  if (typeof backup?.formatVersion !== "number") {
    throw new Failure("The file is not a preset backup: it has no formatVersion number.");
  }
  if (backup.formatVersion !== FORMAT_VERSION) {
    throw new Failure(
      `The backup has format version ${backup.formatVersion}, and this app reads version ${FORMAT_VERSION}.`,
    );
  }
  if (!Array.isArray(backup.presets)) throw new Failure("The backup has no list of presets.");
  return backup.presets.map(parsePreset);
}

/** Returns the merged `presets` and how many were `added`, `updated` and `skipped`. */
export function mergePresets(current, incoming) {
  const counts = { added: 0, updated: 0, skipped: 0 };
  let presets = current;
  for (const preset of incoming) {
    const { id, builtInKey, ...values } = preset;
    const match =
      presets.find((other) => builtInKey !== null && other.builtInKey === builtInKey) ??
      presets.find((other) => other.id === id);
    if (!match) {
      presets = withAdded(presets, preset);
      counts.added += 1;
    } else if (Date.parse(preset.updatedAt) > Date.parse(match.updatedAt)) {
      presets = withReplaced(presets, match, values);
      counts.updated += 1;
    } else {
      counts.skipped += 1;
    }
  }
  return { presets, ...counts };
}
