// Chinese map apps give positions in datums that are hundreds of metres away from GPS positions.
import gcoord from 'gcoord';

import { createPosition } from './coordinates.js';

/** By the values of Amap's `coordinate` and Baidu's `coord_type` parameters. */
const DATUMS = new Map([
  ['bd09ll', gcoord.BD09],
  ['gcj02', gcoord.GCJ02],
  ['wgs84', gcoord.WGS84],
]);

/** Creates a reader that returns the position of `readFields` in WGS 84. A link may name its datum. */
export function readInDatum(defaultDatumName, readFields) {
  return (link) => {
    const { position } = readFields(link);
    if (!position) return {};

    const datumName = link.parameters.get('coordinate') ?? link.parameters.get('coord_type');
    const datum = DATUMS.get(datumName) ?? DATUMS.get(defaultDatumName);
    const [lng, lat] = gcoord.transform([position.lng, position.lat], datum, gcoord.WGS84);
    return { position: createPosition(lat, lng) };
  };
}
