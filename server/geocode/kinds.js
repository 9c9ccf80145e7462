// GeoNames' feature codes for what a photographer searches for: https://www.geonames.org/export/codes.html
const FEATURE_CODES = {
  town: 'PPL PPLA PPLA2 PPLA3 PPLA4 PPLA5 PPLC PPLCH PPLF PPLG PPLH PPLL PPLQ PPLR PPLS PPLW PPLX STLMT',
  peak: 'MT MTS PK PKS VLC HLL BUTE MESA',
  lake: 'LK LKS LKC LKN LGN RSV',
  island: 'ISL ISLS ISLET ATOL',
  beach: 'BCH BCHS COVE',
  park: 'PRK RESN RESW GDN',
  landmark: [
    'ANS BDG CSTL HSTS LTHSE MNMT MSTY OBPT OBS PAL PIER PYR PYRS RUIN SQR TMPL TOWR',
    'ARCH BAY CAPE CLF CNYN DUNE FJD FLLS GLCR GRGE GYSR PASS RK RKS',
  ].join(' '),
}

// Districts of a city, and towns that are no more. They can be found, but name no position.
const LESSER_TOWN_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW']

export const KINDS = Object.keys(FEATURE_CODES)

const KINDS_BY_CODE = new Map(
  KINDS.flatMap((kind) => FEATURE_CODES[kind].split(' ').map((code) => [code, kind]))
)

/** Undefined for a feature that is not worth searching for. */
export const kindOf = (featureCode) => KINDS_BY_CODE.get(featureCode)

export function isWholeTown(featureCode) {
  return kindOf(featureCode) === 'town' && !LESSER_TOWN_CODES.includes(featureCode)
}
