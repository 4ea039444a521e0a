export const SaveFormat = { JPEG: 'jpeg', WEBP: 'webp' };

const image = {
  saveAsync: async ({ format }) => ({ uri: `file:///cache/prepared.${format}`, width: 1200, height: 1600 }),
  release() {},
};

export const ImageManipulator = {
  manipulate: jest.fn(() => ({
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => image,
    release() {},
  })),
};
