// Each block of metadata is read into a record: an object whose keys are the meanings in fields.js,
// or say what else the file holds. Records stay apart, so that one place is never mixed with another.

import { coordinatesIn, hasCoordinate } from "./coordinates.js";
import { plainText } from "./fields.js";

const CAMERA = ["make", "model", "equipment", "makerBlock"];
const TIME = ["taken", "takenDate", "takenTime", "created", "gpsDate", "gpsTime", "otherTime"];
const OTHER_KINDS = [
  "description",
  "keywords",
  "author",
  "comment",
  "thumbnail",
  "makerBlock",
  "gainMap",
  "motionVideo",
  "contentCredentials",
];

const DATE_AND_TIME =
  /^([12]\d{3})[:/-]?(0[1-9]|1[0-2])[:/-]?(0[1-9]|[12]\d|3[01])(?:[T ](\d\d:\d\d(?::\d\d)?))?/;

function placeIn({ placeName, district, city, state, country, countryCode, worldRegion }) {
  const parts = [placeName, district, city, state, country ?? countryCode ?? worldRegion];
  return plainText([...new Set(parts.filter(Boolean))].join(", "));
}

// Many models already name their maker: "NIKON CORPORATION" makes the "NIKON D90".
function cameraIn({ make, model }) {
  if (!make || !model) return make ?? model;
  const wordsOf = (text) => text.toLowerCase().split(/[\s_-]/);
  return wordsOf(make).includes(wordsOf(model)[0]) ? model : plainText(`${make} ${model}`);
}

function timeIn(text = "", zone = "") {
  const [, year, month, day, time] = DATE_AND_TIME.exec(text) ?? [];
  return year && `${year}-${month}-${day}${time ? ` ${time}${zone}` : ""}`;
}

/** What a file's records say together. Where they disagree, the earlier one counts. */
export function findingsOf(records) {
  const first = (read) => records.map(read).find(Boolean) ?? null;
  const has = (meaning) => records.some((record) => record[meaning]);
  const place = first(placeIn);

  return {
    hasLocation: Boolean(place) || records.some(hasCoordinate),
    hasCameraOrTime: [...CAMERA, ...TIME].some(has),
    orientation: first(({ orientation }) => orientation),
    declaresAdobeRgb: has("declaresAdobeRgb"),
    details: {
      coordinates: first(coordinatesIn),
      place,
      camera: first(cameraIn),
      captureTime:
        first(({ taken }) => timeIn(taken)) ??
        first(({ takenDate, takenTime }) => timeIn(`${takenDate} ${takenTime}`)) ??
        first(({ created }) => timeIn(created)) ??
        first(({ gpsDate, gpsTime }) =>
          timeIn(gpsDate ? `${gpsDate} ${gpsTime}` : gpsTime, " UTC"),
        ),
      otherKinds: OTHER_KINDS.filter(has),
    },
  };
}
