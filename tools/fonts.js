// JavaScript, because Metro's configuration loads it.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');

const ROOT = join(__dirname, '..');
const FOLDER = join(ROOT, 'assets/generated');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WORDMARK_LETTERS = 'Leave Time Planner';

/**
 * Every icon whose name is quoted anywhere in the source, with its outline form.
 * @returns {Record<string, number>}
 */
const usedIcons = () => {
  /** @type {Record<string, number>} */
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const source = readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(ROOT, 'src', file), 'utf8'));
  const words = new Set(source.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => words.has(name) || words.has(name.replace(/-outline$/, ''))),
  );
};

/**
 * Writes the cut-down fonts, and the icons' names to match.
 * @returns {Promise<Map<string, string>>} Each one's path, under the name of the file that it replaces.
 */
exports.subsetFonts = async () => {
  const icons = usedIcons();
  const fonts = {
    [`${ICONS}/Fonts/Ionicons.ttf`]: String.fromCodePoint(...Object.values(icons)),
    '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf': WORDMARK_LETTERS,
  };
  mkdirSync(FOLDER, { recursive: true });
  const files = new Map([['Ionicons.json', Buffer.from(JSON.stringify(icons))]]);
  for (const [file, text] of Object.entries(fonts)) {
    files.set(
      basename(file),
      Buffer.from(await subsetFont(readFileSync(require.resolve(file)), text, { targetFormat: 'truetype' })),
    );
  }
  for (const [name, bytes] of files) writeFileSync(join(FOLDER, name), bytes);
  return new Map([...files.keys()].map((name) => [name, join(FOLDER, name)]));
};
