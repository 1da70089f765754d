import { addCustomExercise } from '@test/programBuilders';
import { addSlot } from '@/application/program/dayOperations';
import { updateExercise } from '@/data/exercises';
import type { Scenarios } from './Scenario';

/** Paths on a 1024 × 768 canvas that draw a kettlebell on a floor. */
const PHOTO_SHAPES = [
  { color: '#a9c3cc', path: 'M0 0h1024v768H0z' },
  { color: '#8a6f55', path: 'M0 590h1024v178H0z' },
  { color: '#2b2b2e', path: 'M512 140a140 140 0 1 0 1 0z' },
  { color: '#a9c3cc', path: 'M512 190a90 90 0 1 0 1 0z' },
  { color: '#2b2b2e', path: 'M512 305a180 180 0 1 0 1 0z' },
];

function drawPhotoBase64(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1024, height: 768 });
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('The canvas has no "2d" context');
  for (const { color, path } of PHOTO_SHAPES) {
    canvasContext.fillStyle = color;
    canvasContext.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

export const EXERCISE_DETAIL_SCENARIOS: Scenarios = {
  async 'custom-photo'(context) {
    const { database, services } = context;
    const { id } = await addCustomExercise(context, {
      name: 'Kettlebell Press',
      muscles: ['frontDelts', 'triceps'],
    });
    const photoFileName = `${services.createId()}.jpg`;
    await services.photoStore.writeBase64(photoFileName, drawPhotoBase64());
    updateExercise(database, id, { photoFileName });
    addSlot(context, 'push', id);
  },
};
