/** Width / height of each crop: `portrait` for chickens, `circle` for avatars. */
export const CROP_ASPECT_RATIOS = { portrait: 4 / 5, circle: 1 };

export type CropShape = keyof typeof CROP_ASPECT_RATIOS;
