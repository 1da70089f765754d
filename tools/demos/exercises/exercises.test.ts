import { findDefects } from '../checks/findDefects';
import { DEMO_SLUGS, getDemo } from '.';

it.each(DEMO_SLUGS)('%s has no geometric defect in any phase', (slug) => {
  expect(findDefects(getDemo(slug))).toEqual([]);
});
