// JavaScript, because Metro's configuration loads it.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');

const ROOT = join(__dirname, '..');
const FOLDER = join(ROOT, 'assets/generated');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WORDMARK_LETTERS = 'Leave Time Planner';

/**
 * The glyph of every icon whose name is quoted anywhere in the source, with its outline form.
 * @returns {string}
 */
const usedIcons = () => {
  /** @type {Record<string, number>} */
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const source = readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(ROOT, 'src', file), 'utf8'));
  const words = new Set(source.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return String.fromCodePoint(
    ...[...words].flatMap((word) => [glyphs[word] ?? [], glyphs[`${word}-outline`] ?? []].flat()),
  );
};

/**
 * Writes the cut-down fonts.
 * @returns {Promise<Map<string, string>>} Each one's path, under the name of the file that it replaces.
 */
exports.subsetFonts = async () => {
  const fonts = {
    [`${ICONS}/Fonts/Ionicons.ttf`]: usedIcons(),
    '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf': WORDMARK_LETTERS,
  };
  mkdirSync(FOLDER, { recursive: true });
  const paths = new Map();
  for (const [file, text] of Object.entries(fonts)) {
    paths.set(basename(file), join(FOLDER, basename(file)));
    writeFileSync(
      paths.get(basename(file)),
      await subsetFont(readFileSync(require.resolve(file)), text, { targetFormat: 'truetype' }),
    );
  }
  return paths;
};
