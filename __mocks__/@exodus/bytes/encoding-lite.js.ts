/// <reference types="jest" />
// The real library, loaded as Hermes would load it, so that tests run the phone's decoders. Seeing
// Node's `Buffer`, it would take Expo's UTF-8-only `TextDecoder` for Node's, and throw on import.
const { Buffer: nodeBuffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer, HermesInternal: undefined });
