// Checks the output of `expo export`: no development or test module, and bytecode within the size budget.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../frontend/dist');
const MAX_BUNDLE_BYTES = 7_500_000;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const isDevModule = (source) => !source.includes('node_modules') && /(^|\/)(dev|tests)\//.test(source);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const devModules = sources.filter(isDevModule);
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${devModules.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; expected at most ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${sources.length} modules, ${size} bytes`);
}
