import { Color } from './math';

export type Material = { color: Color; specular: number; isMetal: boolean };

function createMaterial(hexColor: string, specular: number, isMetal = false): Material {
  return { color: new Color(hexColor), specular, isMetal };
}

export const SKIN = createMaterial('#DAD3C9', 0.14);
export const PRIMARY_MUSCLE = createMaterial('#E5582F', 0.14);
export const SECONDARY_MUSCLE = createMaterial('#EBA284', 0.14);
export const HAIR = createMaterial('#857D75', 0.05);
export const FABRIC = createMaterial('#657080', 0.08);
export const FABRIC_TRIM = createMaterial('#8791A0', 0.08);
export const SOLE = createMaterial('#E6E3DE', 0.05);

// Equipment is mid-tone, because one image is shown on both the light and the dark theme.
export const RUBBER = createMaterial('#7B808A', 0.35);
export const UPHOLSTERY = createMaterial('#938E88', 0.2);
export const PAINT = createMaterial('#A4A8AE', 0.3);
export const STEEL = createMaterial('#D0D3D8', 0.9, true);
