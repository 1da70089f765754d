// Area lights and ambient occlusion are sums of directional lights, each with a shadow map.
import type { PointCloud } from '../geometry/surface';
import type { Material } from '../materials';
import { Box3, MathUtils, orientFrame, ORIGIN, Vector3, type Color } from '../math';
import { getViewDirection, type View } from './Camera';
import { ShadowMap } from './ShadowMap';

const { degToRad, lerp, smoothstep } = MathUtils;
const GOLDEN_ANGLE_RAD = 2.39996;
const NORMAL_BIAS = 0.95;
const HIGHLIGHT_THRESHOLD = 0.7;

/** Azimuths are relative to the camera. */
const AREA_LIGHTS = {
  key: { azimuth: -50, elevation: 40, halfAngle: 22, sampleCount: 14, power: 0.9 },
  fill: { azimuth: 55, elevation: 10, halfAngle: 25, sampleCount: 3, power: 0.15 },
  rim: { azimuth: 138, elevation: 24, halfAngle: 16, sampleCount: 4, power: 0.62 },
  ambient: { azimuth: 0, elevation: 90, halfAngle: 128, sampleCount: 32, power: 0.74 },
};

type Light = { direction: Vector3; halfVector: Vector3; power: number; shadowMap: ShadowMap };

/** Returns `count` Fibonacci-distributed directions within `halfAngle` of `axis`. */
function sampleCone(axis: Vector3, halfAngle: number, count: number): Vector3[] {
  const frame = orientFrame(ORIGIN, axis.toArray());
  return Array.from({ length: count }, (_, index) => {
    const polarRad = Math.acos(lerp(1, Math.cos(degToRad(halfAngle)), (index + 0.5) / count));
    return new Vector3()
      .setFromSphericalCoords(1, polarRad, index * GOLDEN_ANGLE_RAD)
      .applyMatrix4(frame);
  });
}

function compressHighlight(radiance: number): number {
  if (radiance < HIGHLIGHT_THRESHOLD) return radiance;
  return HIGHLIGHT_THRESHOLD + 0.25 * Math.tanh((radiance - HIGHLIGHT_THRESHOLD) / 0.25);
}

export class Lighting {
  private readonly lights: Light[];
  private readonly biasedPoint = new Vector3();

  constructor(view: View, surface: PointCloud) {
    const bounds = new Box3().setFromArray(surface);
    // Rear views mirror the lights so that the key light reaches the back.
    const sign = Math.sin(degToRad(2 * view.azimuth)) < 0 ? -1 : 1;
    this.lights = Object.values(AREA_LIGHTS).flatMap(
      ({ azimuth, elevation, halfAngle, sampleCount, power }) => {
        const axis = getViewDirection({ azimuth: view.azimuth + sign * azimuth, elevation });
        return sampleCone(axis, halfAngle, sampleCount).map((direction) => ({
          direction,
          halfVector: getViewDirection(view).add(direction).normalize(),
          power: power / sampleCount,
          shadowMap: new ShadowMap(direction, surface, bounds),
        }));
      },
    );
  }

  /** Returns the sRGB colour of the surface at `point`. */
  shadePoint(point: Vector3, normal: Vector3, rayDirection: Vector3, material: Material): Color {
    this.biasedPoint.copy(point).addScaledVector(normal, NORMAL_BIAS);
    let diffuse = 0;
    let occluded = 0;
    let highlight = 0;
    for (const { direction, halfVector, power, shadowMap } of this.lights) {
      const irradiance = normal.dot(direction) * power;
      if (irradiance <= 0) continue;
      const received = irradiance * shadowMap.getVisibility(this.biasedPoint);
      const alignment = normal.dot(halfVector);
      diffuse += received;
      occluded += irradiance - received;
      if (alignment > 0.8) highlight += received * Math.exp(22 * (alignment - 1));
    }
    const incidence = normal.dot(rayDirection);
    if (material.isMetal) {
      const reflectionY = rayDirection.y - 2 * incidence * normal.y;
      diffuse = (0.3 + 0.7 * diffuse) * lerp(0.3, 1.1, smoothstep(reflectionY, -0.5, 0.4));
    }
    // Grazing angles tend to mid grey, which separates the silhouette from both themes' surfaces.
    const grazing = 1 + incidence;
    const grazingWeight = 0.6 * grazing * grazing * grazing;
    const additive = lerp(
      0.6 * material.specular * highlight,
      0.14 + 0.16 * diffuse,
      grazingWeight,
    );
    const direct = (1 - grazingWeight) * (diffuse + 0.04);
    // The albedo-squared term approximates warm indirect light in occluded regions.
    const indirect = (1 - grazingWeight) * (0.16 * occluded + 0.03);
    const { r, g, b } = material.color;
    return material.color
      .clone()
      .setRGB(
        compressHighlight(r * direct + r * r * indirect + additive),
        compressHighlight(g * direct + 0.8 * g * g * indirect + additive),
        compressHighlight(b * direct + 0.66 * b * b * indirect + additive),
      )
      .convertLinearToSRGB();
  }
}
