// JavaScript, because Metro's configuration loads it.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const { buildSync } = require('esbuild');
const subsetFont = require('subset-font');

const ROOT = join(__dirname, '..');
const FOLDER = join(ROOT, 'assets/generated');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WORDMARK_LETTERS = 'Leave Time Planner';

/**
 * The different matches in the app's source.
 * @param {RegExp} pattern
 * @returns {Set<string>}
 */
const inSource = (pattern) =>
  new Set(
    readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(join(ROOT, 'src', file), 'utf8').match(pattern) ?? []),
  );

/**
 * Every icon whose name is quoted anywhere in the source, with its outline form.
 * @returns {Record<string, number>}
 */
const usedIcons = () => {
  /** @type {Record<string, number>} */
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const words = inSource(/(?<=['"])[a-z-]+(?=['"])/g);
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => words.has(name) || words.has(name.replace(/-outline$/, ''))),
  );
};

/**
 * The functions of valibot that the source calls, as `v.name`. It is one file, which Metro cannot shake.
 * @returns {string}
 */
const usedValibot = () =>
  buildSync({
    stdin: { contents: `export { ${[...inSource(/(?<=\bv\.)[a-z]\w*/g)]} } from 'valibot'`, resolveDir: ROOT },
    bundle: true,
    format: 'esm',
    write: false,
  })
    .outputFiles.map(({ text }) => text)
    .join('');

/**
 * Writes the parts of the fonts, the icons' names and valibot that the app uses.
 * @returns {Promise<Map<string, string>>} Each one's path, under the name of what it replaces.
 */
exports.writeSubsets = async () => {
  const icons = usedIcons();
  const fonts = {
    [`${ICONS}/Fonts/Ionicons.ttf`]: String.fromCodePoint(...Object.values(icons)),
    '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf': WORDMARK_LETTERS,
  };
  mkdirSync(FOLDER, { recursive: true });
  const files = new Map([
    ['Ionicons.json', Buffer.from(JSON.stringify(icons))],
    ['valibot.js', Buffer.from(usedValibot())],
  ]);
  for (const [file, text] of Object.entries(fonts)) {
    files.set(
      basename(file),
      Buffer.from(await subsetFont(readFileSync(require.resolve(file)), text, { targetFormat: 'truetype' })),
    );
  }
  for (const [name, bytes] of files) writeFileSync(join(FOLDER, name), bytes);
  return new Map([...files.keys()].map((name) => [basename(name, '.js'), join(FOLDER, name)]));
};
