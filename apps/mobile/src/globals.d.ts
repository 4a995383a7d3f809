// Hermes has the encoder and Expo's runtime adds the decoder, but React Native's types name neither.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}

// React Native has this too.
declare const performance: { now(): number };
