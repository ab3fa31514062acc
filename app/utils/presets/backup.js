import * as v from "valibot";
import { Failure } from "../failures.js";
import { KB } from "../units.js";
import { builtInWithKey } from "./builtIns.js";
import { nextSortOrder } from "./presetList.js";
import { backupPresetSchema } from "./schema.js";
import { MAX_STORED_BYTES } from "./storedList.js";

export const BACKUP_FILE_NAME = "photo-resizer-presets.json";
const FORMAT_VERSION = 1;
// Far more than a full list takes, however it is indented.
const MAX_BACKUP_BYTES = 5 * MAX_STORED_BYTES;

const EXPORT_AGAIN = "Export the backup again, and choose the new file.";
const DAMAGED = `This backup is cut off, or another program has changed it. ${EXPORT_AGAIN}`;
const NOT_A_BACKUP = `This file is not a preset backup. Choose one that “Export backup” made, usually named ${BACKUP_FILE_NAME}.`;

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
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    // Without its zero bytes, text that an editor saved as UTF-16 is recognized too.
    const start = new TextDecoder().decode(bytes.slice(0, KB)).replaceAll("\0", "");
    throw new Failure(/formatVersion|exportedAt/.test(start) ? DAMAGED : NOT_A_BACKUP);
  }
}

function parsePreset(entry, index) {
  const { success, output, issues } = v.safeParse(backupPresetSchema, entry);
  if (success) return output;
  const name = typeof entry?.name === "string" && entry.name.trim().slice(0, 40);
  throw new Failure(
    `Preset ${index + 1}${name ? ` (“${name}”)` : ""} in this backup is not valid. ${issues[0].message} ${EXPORT_AGAIN}`,
  );
}

/** The presets in a backup file, given as `{ size, bytes() }`. Any fault rejects the whole file. */
export async function readBackup(file) {
  if (file.size === 0) throw new Failure(`This file is empty. ${EXPORT_AGAIN}`);
  if (file.size > MAX_BACKUP_BYTES) throw new Failure(NOT_A_BACKUP);

  const backup = parseJson(await file.bytes());
  if (backup?.formatVersion === undefined) throw new Failure(NOT_A_BACKUP);
  if (typeof backup.formatVersion === "number" && backup.formatVersion > FORMAT_VERSION) {
    throw new Failure(
      "This backup is from a newer version of the app. Update the app to import it.",
    );
  }
  if (backup.formatVersion !== FORMAT_VERSION || !Array.isArray(backup.presets)) {
    throw new Failure(DAMAGED);
  }
  return backup.presets.map(parsePreset);
}

/** Returns the merged `presets` and how many were `added`, `updated` and `skipped`. */
export function mergePresets(current, incoming) {
  const merged = { presets: [], added: 0, updated: 0, skipped: 0 };
  const [byId, byKey] = [new Map(), new Map()];
  function add(preset) {
    merged.presets.push(preset);
    byId.set(preset.id, preset);
    if (preset.builtInKey !== null) byKey.set(preset.builtInKey, preset);
  }
  for (const preset of current) add({ ...preset });

  let sortOrder = nextSortOrder(current);
  for (const preset of incoming) {
    const { id, builtInKey, ...values } = preset;
    const match = byKey.get(builtInKey) ?? byId.get(id);
    if (!match) {
      add({ ...preset, sortOrder: builtInWithKey(builtInKey)?.sortOrder ?? sortOrder++ });
      merged.added += 1;
    } else if (Date.parse(preset.updatedAt) > Date.parse(match.updatedAt)) {
      Object.assign(match, values);
      merged.updated += 1;
    } else {
      merged.skipped += 1;
    }
  }
  return merged;
}
