// The app goes through Babel as Metro sets it up, React Compiler and worklets included. Its
// libraries, some 2,000 files, go through the far quicker esbuild wherever they can.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");

const babelJest = require("babel-jest");
const { transformSync } = require("esbuild");

const ASSET = /\.(html|script|ttf)$/;

function needsBabel(source, file) {
  if (!file.includes("node_modules") || /@flow|jest\.mock/.test(source)) return true;
  return file.includes("sortables") && /worklet|useAnimated|useDerived/.test(source);
}

/** Babel's output differs between the platforms only where a file asks for EXPO_OS. */
const forBothPlatforms = new Map();

exports.createTransformer = ({ platform }) => {
  const caller = {
    name: "metro",
    bundler: "jest",
    engine: "hermes",
    platform,
    supportsReactCompiler: true,
  };
  const babel = babelJest.createTransformer({ presets: ["babel-preset-expo"], caller });
  const setUp = platform + readFileSync(module.filename) + readFileSync("package-lock.json");
  const salt = createHash("md5").update(setUp);
  function throughBabel(source, file, options) {
    const key = file + source;
    const output = forBothPlatforms.get(key) ?? babel.process(source, file, options);
    if (!source.includes("EXPO_OS")) forBothPlatforms.set(key, output);
    return output;
  }
  return {
    getCacheKey: (source, file) =>
      salt
        .copy()
        .update(file + source)
        .digest("hex"),
    process(source, file, options) {
      // An asset becomes its own path, by which the double of expo-asset finds it.
      if (ASSET.test(file)) return { code: `module.exports = ${JSON.stringify(file)}` };
      if (needsBabel(source, file)) return throughBabel(source, file, options);
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(file)?.[1] ?? "jsx",
        format: "cjs",
        jsx: "automatic",
        define: { "process.env.EXPO_OS": JSON.stringify(platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
