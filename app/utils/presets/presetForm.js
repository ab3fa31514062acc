import * as v from "valibot";
import { bytesIn, sizeAsTyped } from "./limits.js";
import { editedPresetSchema } from "./schema.js";

const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_OR_DECIMAL = /^([1-9]\d{0,2})[.,](\d{3})$/;
const SPACE_BETWEEN_THOUSANDS = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;

// Arabic and Persian keypads type their own digits and decimal sign.
const inAsciiDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) & 0xf)
    .replace("٫", ".");

/** Returns `{ value }`, which is NaN for text that is no number, and an `error` if it is ambiguous. */
function readNumber(typed, unit) {
  const text = inAsciiDigits(typed)
    .replace(new RegExp(`${unit}\\s*$`, "i"), "")
    .trim()
    .replace(SPACE_BETWEEN_THOUSANDS, "");
  const decimal = text.replace(",", ".");
  const [, whole, rest] = text.match(THOUSANDS_OR_DECIMAL) ?? [];
  if (whole) {
    const readings = `${whole}${rest} or ${Number(decimal)}`;
    return {
      value: NaN,
      error: `“${text}” is ambiguous: it could mean ${readings}. Type it without a thousands separator, and with at most two decimals.`,
    };
  }
  return { value: DECIMAL.test(decimal) ? Number(decimal) : NaN };
}

/** The editor's fields for a preset, or for a new one. */
export function formOf(preset) {
  const size = preset?.maxBytes ? sizeAsTyped(preset.maxBytes) : { amount: "500", unit: "KB" };
  return {
    name: preset?.name ?? "",
    limitsEdge: preset?.maxLongEdgePx !== null,
    edge: String(preset?.maxLongEdgePx ?? 1600),
    limitsSize: Boolean(preset?.maxBytes),
    size: size.amount,
    unit: size.unit,
  };
}

/**
 * Returns the preset's `values` (null unless valid), `errors` by name, edge, size and limits, and
 * the size field's `maxBytes`.
 */
export function readForm(form) {
  const edge = form.limitsEdge ? readNumber(form.edge, "px") : null;
  const size = form.limitsSize ? readNumber(form.size, form.unit) : null;
  const maxBytes = size && bytesIn(size.value, form.unit);
  const { success, output, issues } = v.safeParse(editedPresetSchema, {
    name: form.name,
    maxLongEdgePx: edge && edge.value,
    maxBytes,
  });
  const errorAt = (key) => issues?.find(({ path }) => path?.[0].key === key)?.message;
  return {
    values: success ? output : null,
    maxBytes,
    errors: {
      name: errorAt("name"),
      edge: edge?.error ?? errorAt("maxLongEdgePx"),
      size: size?.error ?? errorAt("maxBytes"),
      limits: errorAt(undefined),
    },
  };
}
