// ExifReader drops XMP's namespaces, which alone tell a province from a workflow's "State".

import { DOMParser } from "@xmldom/xmldom";
import { fieldNames, isReadField, recordOf } from "./fields.js";
import { slimmer } from "./slimXmp.js";

const RDF = "http://www.w3.org/1999/02/22-rdf-syntax-ns#";

// By their usual prefixes.
const NAMESPACES = {
  aux: "http://ns.adobe.com/exif/1.0/aux/",
  dc: "http://purl.org/dc/elements/1.1/",
  dji: "http://www.dji.com/drone-dji/1.0/",
  earth: "http://ns.google.com/photos/dd/1.0/earthpose/",
  exif: "http://ns.adobe.com/exif/1.0/",
  exifEX: "http://cipa.jp/exif/1.0/",
  GCamera: "http://ns.google.com/photos/1.0/camera/",
  geo: "http://www.w3.org/2003/01/geo/wgs84_pos#",
  Iptc4xmpCore: "http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/",
  Iptc4xmpExt: "http://iptc.org/std/Iptc4xmpExt/2008-02-29/",
  lr: "http://ns.adobe.com/lightroom/1.0/",
  MicrosoftPhoto: "http://ns.microsoft.com/photo/1.0/",
  photoshop: "http://ns.adobe.com/photoshop/1.0/",
  rdf: RDF,
  tiff: "http://ns.adobe.com/tiff/1.0/",
  xmp: "http://ns.adobe.com/xap/1.0/",
  xmpDM: "http://ns.adobe.com/xmp/1.0/DynamicMedia/",
  xmpGImg: "http://ns.adobe.com/xap/1.0/g/img/",
};

// Writers disagree on the last slash.
const comparable = (uri) => uri?.replace(/\/$/, "");
const PREFIXES = new Map(
  Object.entries(NAMESPACES).map(([prefix, uri]) => [
    comparable(uri),
    prefix.replace(/^(exifEX|tiff)$/, "exif"),
  ]),
);

const slim = slimmer(fieldNames(...PREFIXES.values()));

const nameOf = (node) => `${PREFIXES.get(comparable(node.namespaceURI))}:${node.localName}`;

// A list, such as a name in several languages, counts by its first filled-in item.
const textOf = (node) =>
  node.value ??
  [...node.getElementsByTagNameNS(RDF, "li")]
    .map((item) => item.textContent)
    .find((text) => text.trim()) ??
  node.textContent;

/** As much of the document as can be read. A prefix that is not declared has its usual meaning. */
function parse(text) {
  const xmlns = {};
  for (const prefix of text.match(/\b\w+(?=:[a-z])/gi) ?? []) xmlns[prefix] = `urn:${prefix}`;
  let partRead;
  const parser = new DOMParser({
    xmlns: { ...xmlns, ...NAMESPACES },
    locator: false,
    onError: (level, message, { doc }) => (partRead = doc),
  });
  try {
    return parser.parseFromString(text, "text/xml");
  } catch {
    return partRead;
  }
}

/** The fields of the photo itself, then those of each structure, such as a place that it shows. */
function fieldGroups(root) {
  const groups = [[]];
  const waiting = [[root, groups[0]]];
  for (const [element, fields] of waiting) {
    for (const node of [...element.attributes, ...element.childNodes]) {
      const name = nameOf(node);
      if (isReadField(name)) fields.push([name, textOf(node)]);
      else if (node.nodeType === node.ELEMENT_NODE) {
        const isWrapper = name === "rdf:RDF" || name === "rdf:Description";
        waiting.push([node, isWrapper ? fields : (groups[groups.length] = [])]);
      }
    }
  }
  return groups;
}

/** The records of an XMP packet, whatever stands before or after it. */
export function xmpRecords(bytes) {
  const text = new TextDecoder().decode(bytes);
  const markup = slim(text.slice(text.search(/<\w/)));
  const root = markup && parse(markup)?.documentElement;
  return root ? fieldGroups(root).map(recordOf) : [];
}
