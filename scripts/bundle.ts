/** Builds both release bundles, checks their sources and compiles them. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLACEHOLDER_API_URL = 'https://api.example.com';
const PLACEHOLDER_PRIVACY_POLICY_URL = 'https://example.com/privacy';
const BYTES_PER_MB = 1_000_000;
const DEV_ONLY_DIRECTORIES = [
  'dev/',
  'e2e/',
  'src/testing/',
  'node_modules/react-native-web/',
];
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const apiUrl = process.env.API_URL ?? PLACEHOLDER_API_URL;

function runCommand(executable: string, args: string[]) {
  execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    env: {
      PRIVACY_POLICY_URL: PLACEHOLDER_PRIVACY_POLICY_URL,
      ...process.env,
      API_URL: apiUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string) {
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode do not minify for Hermes either.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
}

function assertNoDevSources(bundlePath: string) {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = sourceMap.sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source =>
      DEV_ONLY_DIRECTORIES.some(directory => source.startsWith(directory)),
    );
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
}

function compileBundle(bundlePath: string, bytecodePath: string) {
  const args = [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  // The Linux build of hermesc exists only for x86-64.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    runCommand('qemu-x86_64', [HERMESC_PATH, ...args]);
  } else {
    runCommand(HERMESC_PATH, args);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
console.log(`Bundling with API_URL=${apiUrl}`);
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertNoDevSources(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
}
