// CanvasKit decodes UTF-16 as it loads, and Expo's TextDecoder handles only UTF-8.
module.exports = async function loadCanvasKit() {
  const expoTextDecoder = global.TextDecoder;
  global.TextDecoder = require('node:util').TextDecoder;
  global.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  global.TextDecoder = expoTextDecoder;
};
