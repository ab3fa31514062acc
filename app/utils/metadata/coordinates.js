const NUMBER_OR_FRACTION = /(\d+(?:\.\d+)?)(?:\/(\d+))?/g;

// Degrees, minutes and seconds, as in "51/1, 28/1, 40/1", "51,28.67N" or "-51.4778".
const magnitudeOf = (text) =>
  [...text.matchAll(NUMBER_OR_FRACTION)]
    .slice(0, 3)
    .map(([, top, bottom = 1]) => (bottom > 0 ? top / bottom : 0))
    .reduce((degrees, part, index) => degrees + part / 60 ** index, 0);

function signOf(text, side = "") {
  if (/^-|[SW]$/i.test(text) || /^[SW]/i.test(side)) return -1;
  return /^\+?[\d.]+$|[NE]$/i.test(text) || /^[NE]/i.test(side) ? 1 : NaN;
}

/** NaN if the value is missing, or does not say on which side of the equator or meridian it is. */
const degreesOf = (text, side) => (text ? magnitudeOf(text) * signOf(text, side) : NaN);

// Cameras without a fix, and Android's picker, leave the GPS tags in place with zeros in them.
export const hasCoordinate = ({ latitude, longitude, subjectLatitude, subjectLongitude }) =>
  [latitude, longitude, subjectLatitude, subjectLongitude].some(
    (text) => text && magnitudeOf(text) > 0,
  );

const isOnEarth = ({ latitude, longitude }) =>
  Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);

/** Where the camera stood, or else its subject, in signed decimal degrees. */
export const coordinatesIn = (record) =>
  [
    {
      latitude: degreesOf(record.latitude, record.latitudeSide),
      longitude: degreesOf(record.longitude, record.longitudeSide),
    },
    {
      latitude: degreesOf(record.subjectLatitude, record.subjectLatitudeSide),
      longitude: degreesOf(record.subjectLongitude, record.subjectLongitudeSide),
    },
  ].find(isOnEarth);
