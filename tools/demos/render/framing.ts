import type { Scene } from '../createScene';
import type { Demo } from '../Demo';
import { sampleSurface } from '../geometry/surface';
import { Box3, Vector2, Vector3, type Box2 } from '../math';
import { Camera, type View } from './Camera';

/** The border on each side of the subject, as a fraction of the image size. */
export const MARGIN_FRACTION = 0.045;
/** A thumbnail includes all equipment if that widens the crop by at most this factor. */
const MAX_THUMBNAIL_EXPANSION = 1.3;

const getCenter = (bounds: Box2) => bounds.getCenter(new Vector2());
const getExtent = ({ min, max }: Box2) => Math.max(max.x - min.x, max.y - min.y);

function createCamera(view: View, scenes: Scene[]): Camera {
  const bounds = new Box3();
  for (const { surface } of scenes) bounds.union(new Box3().setFromArray(surface));
  return new Camera(view, bounds.getCenter(new Vector3()));
}

function setViewport(camera: Camera, center: Vector2, extent: number): Camera {
  const size = new Vector2().setScalar(extent / (1 - 2 * MARGIN_FRACTION));
  camera.viewport.setFromCenterAndSize(center, size);
  return camera;
}

/** Returns a camera that shows the whole of each of `scenes`. */
export function frameScenes(view: View, scenes: Scene[]): Camera {
  const camera = createCamera(view, scenes);
  const bounds = camera.projectBounds(scenes.map(({ surface }) => surface));
  return setViewport(camera, getCenter(bounds), getExtent(bounds));
}

/** Returns a camera cropped to the figure, shifted towards the equipment as far as it can be. */
export function frameFigure({ view, stillMinY }: Demo, scene: Scene): Camera {
  const camera = createCamera(view, [scene]);
  const sceneBounds = camera.projectBounds([scene.surface]);
  const figureBounds = camera.projectBounds([sampleSurface(scene.figure)], stillMinY);
  const extent = getExtent(figureBounds);
  if (getExtent(sceneBounds) <= extent * MAX_THUMBNAIL_EXPANSION)
    return setViewport(camera, getCenter(sceneBounds), getExtent(sceneBounds));
  const center = getCenter(sceneBounds).clamp(
    figureBounds.max.subScalar(extent / 2),
    figureBounds.min.addScalar(extent / 2),
  );
  return setViewport(camera, center, extent);
}
