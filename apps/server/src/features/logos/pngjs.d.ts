declare module 'pngjs' {
  export interface Picture {
    width: number;
    height: number;
    /** Red, green, blue and opacity, row by row. */
    data: Buffer;
  }

  export const PNG: { sync: { read(file: Buffer): Picture; write(picture: Picture): Buffer } };
}
