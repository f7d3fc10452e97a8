// An imported asset becomes its own path, so that the double of expo-asset can find the file.
module.exports = { process: (_, file) => ({ code: `module.exports = ${JSON.stringify(file)}` }) };
