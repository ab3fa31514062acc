// Parsing XML takes about a second per megabyte without a JIT, and most XMP is edit history, base64
// or Photoshop's list of every document that was ever pasted in. That is cut out first.

const LIST_TAGS = ["rdf:Bag", "rdf:Seq", "rdf:Alt"];
const MAX_LIST_LENGTH = 2000;
const MAX_LENGTH = 1e6;

// Between two list tags, all items are siblings, so a cut from one to another leaves whole XML.
function withShortLists(text, anyKept, [listTag, ...otherTags] = LIST_TAGS) {
  if (listTag) {
    return text
      .split(listTag)
      .map((part) => withShortLists(part, anyKept, otherTags))
      .join(listTag);
  }
  const cut = text.indexOf("<rdf:li", MAX_LIST_LENGTH);
  // Items are alike, so the first ones show whether a list is worth keeping whole.
  if (cut === -1 || anyKept.test(text.slice(0, cut))) return text;
  return text.slice(0, cut) + text.slice(text.lastIndexOf("<rdf:li"));
}

/** Returns a function that shortens XMP and keeps these properties. With none, nothing is left. */
export function slimmer(keptNames) {
  const kept = `(?:${keptNames.join("|")})\\b`;
  const anyKept = new RegExp(`[<:]${kept}`);
  const otherName = `(?!xmlns:|rdf:)[\\w-]+:(?!${kept})\\w+`;
  const otherValues = new RegExp(`\\s${otherName}="[^"<]*"|<(${otherName})>[^<]*</\\1>`, "g");
  return (text) => {
    const slim = withShortLists(text, anyKept).replace(otherValues, "").slice(0, MAX_LENGTH);
    return anyKept.test(slim) ? slim : "";
  };
}
