// The server's and the app's tests both run these cases, on this invented catalog.

export const MANUFACTURER_NAME = 'Aquavero Armaturen GmbH';

export const SYNONYMS = [
  ['Armatur', 'Batterie', 'Mischer', 'tap'],
  ['Dusche', 'Brause', 'shower'],
  ['Kartusche', 'cartridge'],
  ['Füllventil', 'fill valve'],
  ['Spindel', 'stem'],
  ['Urinal', 'Pissoir'],
];

export const PRODUCTS = [
  ['33100001', 'Einhand-Waschtischbatterie', 'Lumera', 'Chrom', 'Bad', '9521000000018'],
  ['33100DC1', 'Einhand-Waschtischbatterie', 'Lumera', 'Edelstahl', 'Bad', '9521000000025'],
  ['34200000', 'Duschsystem mit Brausebatterie', 'Arco', 'Chrom', 'Bad'],
  ['342000001', 'Thermostat-Brausebatterie', 'Tessin', 'Chrom', 'Bad'],
  ['458.103.00.1', 'Spülkasten', 'Lagora', null, 'Installation'],
  ['02693AL0', 'WC-Sitz', 'Lagora', 'Weiß', 'Keramik'],
  ['51000000', 'Einbauelement', null, null, 'Installation'],
  ['52000000', 'Haken', 'Tessin', null, 'Zubehör'],
].map(([materialNumber, name, series, finish, category, ean = null]) => ({
  materialNumber,
  name,
  series,
  finish,
  category,
  ean,
}));

export const SPARE_PARTS = [
  ['0048123000', 'Kartusche 35 mm', ['33100001', '33100DC1']],
  ['481230001', 'Kartusche 46 mm', ['34200000']],
  ['47000000', 'Schlüssel für Kartusche', ['33100001', '33100DC1', '34200000', '342000001']],
  ['46100000', 'Hebel', ['33100001', '33100DC1', '342000001']],
  ['46200000', 'Heber', ['458.103.00.1']],
  ['240.705.00.1', 'Füll\u00adventil Typ 380', []],
  ['240.600.00.1', 'Fill valve', ['458.103.00.1'], '240.705.00.1'],
  ['705.00', 'Membran', []],
  ['45100000', 'Überwurfmutter 1 1/2"', []],
  ['45200000', 'Ablaufbogen 1½', []],
  ['45300000', 'Oberteil 1/2"', []],
  ['SET-9', 'Scharniere', ['02693AL0']],
  ['44100000', 'O-Ring DN50', []],
  ['44200000', 'Brauseschlauch 1.750 mm', ['34200000']],
  ['44300000', 'Mengenregler 5,7 l/min', []],
  ['44400000', 'Spindel', []],
].map(([partNumber, name, materialNumbers, successorNumber]) => ({
  partNumber,
  name,
  materialNumbers,
  successorNumber,
}));

const CORRECTED = { isSpellingCorrected: true };
const CARTRIDGES = ['0048123000', '481230001', '47000000'];
const FILL_VALVES = ['240.705.00.1', '240.600.00.1'];

/** Each case is `[query, numbers of all matches in their order, other fields of the page]`. */
export const SPARE_PART_CASES = [
  // Own words and the products' words.
  ['Kartusche', CARTRIDGES],
  ['Kartusche Lumera', ['0048123000', '47000000']],
  ['Hebel Edelstahl', ['46100000']],
  ['Hebel Arco', []],
  ['380 ventil', ['240.705.00.1']],
  ['Aquavero Hebel für Tessin', ['46100000']],
  ['Ersatzkartusche', CARTRIDGES],
  ['he', ['46100000', '46200000']],
  // A successor fits its predecessor's products.
  ['Typ Spülkasten', ['240.705.00.1']],
  // Spellings.
  ['Fuellventil', FILL_VALVES],
  ['fullventil', FILL_VALVES],
  ['FU\u0308LL\u00adVEN\u00adTIL', FILL_VALVES],
  ['Kartuschen', CARTRIDGES],
  ['Scharnier', ['SET-9']],
  ['Brauseschläuche', ['44200000']],
  ['Überwurfmuttern', ['45100000']],
  ['dn 50 o ring', ['44100000']],
  ['oring', ['44100000']],
  // Dimensions.
  ['35mm kartusche', ['0048123000']],
  ['1½', ['45100000', '45200000']],
  ['1 1/2"', ['45100000', '45200000']],
  ['½ Zoll', ['45300000']],
  ['Schlauch 1750', ['44200000']],
  ['Regler 5.7', ['44300000']],
  // Synonyms.
  ['Lumera cartridges', ['0048123000', '47000000']],
  ['fill valve', ['240.600.00.1', '240.705.00.1']],
  ['Duschschlauch', ['44200000']],
  ['Spindel', ['44400000']],
  // Numbers.
  ['48123000', ['0048123000', '481230001']],
  ['0048123000', ['0048123000', '481230001']],
  ['48 123 OOO', ['0048123000', '481230001']],
  ['705.00', ['705.00', '240.705.00.1']],
  ['240.705.00.1', ['240.705.00.1', '705.00']],
  ['240 600', ['240.600.00.1']],
  ['set-9', ['SET-9']],
  ['02693 al0', ['SET-9']],
  ['Hebel 9521000000018', ['46100000']],
  ['34200000', ['47000000', '481230001', '44200000', '46100000']],
  // Typos.
  ['Kartushe', CARTRIDGES, CORRECTED],
  ['Karttusche', CARTRIDGES, CORRECTED],
  ['Cartusche 35', ['0048123000'], CORRECTED],
  ['cartrige', CARTRIDGES, CORRECTED],
  ['Hebel Lumrea', ['46100000'], CORRECTED],
  ['Wurfmuter', ['45100000'], CORRECTED],
  ['hebel', ['46100000']],
  // Words that match nothing.
  ['Hebel Xylophön', ['46100000'], { ignoredWords: ['Xylophön'] }],
  ['Hebel Pissoir', ['46100000'], { ignoredWords: ['Pissoir'] }],
  ['Kartusche 36', CARTRIDGES, { ignoredWords: ['36'] }],
  ['46 999 000', [], { ignoredWords: ['46 999 000'] }],
  ['Hebl Lumrea Chrm Edelstal', ['46100000'], { ...CORRECTED, ignoredWords: ['Edelstal'] }],
  // The syntax of SQL, LIKE, tsquery and regular expressions is text.
  ['%%', []],
  ['__', []],
  ['\\\\', []],
  ['(*', []],
  ["Hebel' | !# & :*", ['46100000']],
];

export const PRODUCT_CASES = [
  ['458 103', ['458.103.00.1']],
  ['9521000000018', ['33100001']],
  ['33100', ['33100001', '33100DC1']],
  ['kasten', ['458.103.00.1']],
  ['element', ['51000000']],
  ['Lagora Installation', ['458.103.00.1']],
  ['wcsitz', ['02693AL0']],
  ['WC Sitz weiss', ['02693AL0']],
  ['lagorasitz', ['02693AL0']],
  ['Duscharmatur', ['342000001', '34200000']],
  ['Duscharmatru', ['342000001', '34200000'], CORRECTED],
  ['shower taps', ['342000001', '34200000']],
  ['Tessin', ['342000001', '52000000']],
  ['Kartusche Lumera', []],
];

/** Each case is `[query, material numbers of the first match's fitsProducts]`. */
export const FITTING_PRODUCT_CASES = [
  ['Hebel', ['33100001', '33100DC1', '342000001']],
  ['Hebel Tessin', ['342000001', '33100001', '33100DC1']],
  ['Hebel Lumera Edelstahl', ['33100DC1', '33100001', '342000001']],
  ['Schlüssel 34200000', ['34200000', '33100001', '33100DC1', '342000001']],
];
