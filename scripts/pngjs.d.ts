declare module 'pngjs' {
  interface Image {
    width: number;
    height: number;
    data: Buffer;
  }

  export const PNG: {
    sync: {
      read: (file: Buffer) => Image;
      write: (image: Image, options?: { colorType: 2 | 6 }) => Buffer;
    };
  };
}
