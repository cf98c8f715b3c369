// A Jest setup file. @exodus/bytes takes Node's `Buffer` as a sign that `TextDecoder` is Node's
// too, but here it is Expo's, which knows only UTF-8. A phone has no `Buffer`, so the library is
// loaded without one, and the tests run the decoders that the phone does.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would be hoisted
require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
