// The fields that the app reads, by what they mean. "exif:" also stands for XMP's copies of Exif's
// tags, and "file:" for a format's own texts, as in PNG. xmp.js binds the rest to namespaces.
const FIELDS = {
  latitude: ["exif:GPSLatitude", "dji:GpsLatitude", "dji:Latitude", "earth:Latitude", "geo:lat"],
  longitude: [
    "exif:GPSLongitude",
    "dji:GpsLongitude",
    "dji:GpsLongtitude",
    "dji:Longitude",
    "earth:Longitude",
    "geo:long",
  ],
  latitudeSide: ["exif:GPSLatitudeRef"],
  longitudeSide: ["exif:GPSLongitudeRef"],
  subjectLatitude: ["exif:GPSDestLatitude"],
  subjectLongitude: ["exif:GPSDestLongitude"],
  subjectLatitudeSide: ["exif:GPSDestLatitudeRef"],
  subjectLongitudeSide: ["exif:GPSDestLongitudeRef"],

  placeName: [
    "exif:GPSAreaInformation",
    "iptc:Content Location Name",
    "Iptc4xmpExt:LocationName",
    "xmpDM:shotLocation",
  ],
  district: ["iptc:Sub-location", "Iptc4xmpCore:Location", "Iptc4xmpExt:Sublocation"],
  city: ["iptc:City", "photoshop:City", "Iptc4xmpExt:City"],
  state: ["iptc:Province/State", "photoshop:State", "Iptc4xmpExt:ProvinceState"],
  country: ["iptc:Country/Primary Location Name", "photoshop:Country", "Iptc4xmpExt:CountryName"],
  countryCode: [
    "iptc:Country/Primary Location Code",
    "iptc:Content Location Code",
    "Iptc4xmpCore:CountryCode",
    "Iptc4xmpExt:CountryCode",
  ],
  worldRegion: ["Iptc4xmpExt:WorldRegion"],

  make: ["exif:Make", "file:Make"],
  model: ["exif:Model", "file:Model"],
  equipment: [
    "exif:HostComputer",
    "exif:BodySerialNumber",
    "exif:CameraSerialNumber",
    "exif:LensMake",
    "exif:LensModel",
    "exif:LensSerialNumber",
    "aux:Lens",
    "aux:LensSerialNumber",
    "aux:SerialNumber",
    "MicrosoftPhoto:CameraSerialNumber",
    "MicrosoftPhoto:LensModel",
  ],

  taken: ["exif:DateTimeOriginal", "photoshop:DateCreated"],
  takenDate: ["iptc:Date Created"],
  takenTime: ["iptc:Time Created"],
  created: [
    "exif:DateTimeDigitized",
    "iptc:Digital Creation Date",
    "xmp:CreateDate",
    "file:Creation Time",
    "file:create-date",
  ],
  gpsDate: ["exif:GPSDateStamp"],
  gpsTime: ["exif:GPSTimeStamp"],
  otherTime: ["exif:DateTime", "iptc:Digital Creation Time", "xmp:ModifyDate", "file:modify-date"],

  description: [
    "exif:ImageDescription",
    "exif:XPTitle",
    "exif:XPSubject",
    "iptc:Caption/Abstract",
    "iptc:Headline",
    "iptc:Object Name",
    "dc:description",
    "dc:title",
    "photoshop:Headline",
    "file:Description",
    "file:Title",
  ],
  keywords: ["exif:XPKeywords", "iptc:Keywords", "dc:subject", "lr:hierarchicalSubject"],
  author: [
    "exif:Artist",
    "exif:CameraOwnerName",
    "exif:Copyright",
    "exif:XPAuthor",
    "iptc:By-line",
    "iptc:Copyright Notice",
    "aux:OwnerName",
    "dc:creator",
    "dc:rights",
    "file:Author",
    "file:Copyright",
  ],
  comment: ["exif:UserComment", "exif:XPComment", "file:Comment", "file:comment"],
  thumbnail: ["xmpGImg:image"],
  makerBlock: ["exif:MakerNote", "GCamera:HdrPlusMakernote", "GCamera:hdrp_makernote"],
};

const MEANINGS = new Map(
  Object.entries(FIELDS).flatMap(([meaning, names]) => names.map((name) => [name, meaning])),
);

const MAX_CHARACTERS = 80;

export const isReadField = (name) => MEANINGS.has(name);

/** The names of the fields that are read under these prefixes, without them. */
export const fieldNames = (...prefixes) =>
  [...MEANINGS.keys()]
    .map((name) => name.split(":"))
    .filter(([prefix]) => prefixes.includes(prefix))
    .map(([, name]) => name);

/** One short line that is safe to show, and a copy: a slice would keep the whole text in memory. */
export function plainText(text) {
  const characters = [
    ...text
      .trim()
      .slice(0, 10 * MAX_CHARACTERS)
      // Persian and emoji need the two joiners; other format characters hide or reorder text.
      .replace(/(?![\u200c\u200d])[\p{Cf}\p{Cs}]/gu, "")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
  ];
  if (characters.length > MAX_CHARACTERS) characters.splice(MAX_CHARACTERS - 1, Infinity, "…");
  return characters.join("");
}

// Unset fields hold blanks, dashes or zeros.
const isFilledIn = (text) => /[^\s\x000:/.,-]/.test(text);

/** Turns `[field name, text]` pairs into a record: the first filled-in text of each meaning. */
export function recordOf(fields) {
  const record = {};
  for (const [name, value] of fields) {
    const meaning = MEANINGS.get(name);
    const text = meaning && plainText(value);
    if (text && isFilledIn(text)) record[meaning] ??= text;
  }
  return record;
}
