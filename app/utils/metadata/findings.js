const COORDINATE = /^(GPS|Gps)?(Dest)?(Latitude|Longitude|Longtitude|Coordinates)$/;

const PLACE_NAMES = [
  // XMP
  "City",
  "State",
  "ProvinceState",
  "Country",
  "CountryName",
  "CountryCode",
  "Location",
  "LocationName",
  "Sublocation",
  "WorldRegion",
  // IPTC
  "Sub-location",
  "Province/State",
  "Country/Primary Location Name",
  "Country/Primary Location Code",
  "Content Location Name",
  "Content Location Code",
];

const CAMERA_OR_TIME_NAMES = [
  "Make",
  "Model",
  "MakerNote",
  "Lens",
  "LensMake",
  "LensModel",
  "SerialNumber",
  "BodySerialNumber",
  "LensSerialNumber",
  "DateTime",
  "DateTimeOriginal",
  "DateTimeDigitized",
  "GPSDateStamp",
  "CreateDate",
  "ModifyDate",
  "DateCreated",
  "Date Created",
  "Time Created",
  "Digital Creation Date",
  "Creation Time",
  "Modify Date",
];

/** Whether XMP text is worth parsing for each finding; much of it is base64 or edit history. */
export const XMP_HINTS = {
  hasLocation: new RegExp(["Latitude", "Longt?itude", "Coordinates", ...PLACE_NAMES].join("|")),
  hasCameraOrTime: new RegExp(`:(${CAMERA_OR_TIME_NAMES.join("|")})\\b`),
};

/** Every `[name, tag]`, with XMP's structures (such as LocationShown) and lists opened up. */
function* leafTags(node, name) {
  const content = node?.value ?? node;
  const isBranch = Array.isArray(content)
    ? content.some((item) => typeof item === "object" && !Array.isArray(item))
    : content !== null && typeof content === "object";
  if (!isBranch) {
    yield [name, node];
    return;
  }
  for (const [key, child] of Object.entries(content)) {
    yield* leafTags(child, Array.isArray(content) ? name : key);
  }
}

// Cameras without a fix, and Android's picker, leave the GPS tags in place with zeros in them.
function isRealCoordinate({ value }) {
  if (!Array.isArray(value)) return /[1-9]/.test(String(value).replace(/\/\d+/g, ""));
  return value.some((part) => (Array.isArray(part) ? part[0] > 0 && part[1] > 0 : part > 0));
}

// Unset fields hold blanks, or a date of zeros.
const isFilledIn = (tag) => /[^\s\x000:/-]/.test(tag?.description ?? "");

/** What the tags that ExifReader read say about a photo. */
export function findingsOf({ exif = {}, xmp = {}, iptc = {}, png = {} }) {
  const tags = [
    ...Object.entries(exif),
    // ImageMagick also writes single tags as text, as in "exif:GPSLatitude".
    ...Object.entries(png).map(([name, tag]) => [name.replace(/^\w+:/, ""), tag]),
    ...[xmp, iptc].flatMap((group) =>
      Object.entries(group).flatMap(([name, tag]) => [...leafTags(tag, name)]),
    ),
  ].filter(([, tag]) => tag);
  const hasAny = (names) => tags.some(([name, tag]) => names.includes(name) && isFilledIn(tag));
  const orientation = exif.Orientation?.value;

  return {
    hasLocation:
      hasAny(PLACE_NAMES) ||
      tags.some(([name, tag]) => COORDINATE.test(name) && isRealCoordinate(tag)),
    hasCameraOrTime: hasAny(CAMERA_OR_TIME_NAMES),
    orientation:
      Number.isInteger(orientation) && orientation >= 1 && orientation <= 8 ? orientation : null,
  };
}

/** The findings of several blocks as one. The first orientation counts. */
export const combinedFindings = (list) => ({
  hasLocation: list.some(({ hasLocation }) => hasLocation),
  hasCameraOrTime: list.some(({ hasCameraOrTime }) => hasCameraOrTime),
  orientation: list.find(({ orientation }) => orientation)?.orientation ?? null,
});
