import { Card } from '@trisplit/ui';
import { DEMO_ASSETS } from '@/components/exercise/demoAssets';
import type { Exercise } from '@/domain/model';
import { DemoPage } from './DemoPage';
import { DrawingPage } from './DrawingPage';
import { NoPhotoCard } from './NoPhotoCard';
import { Pager } from './Pager';
import { PhotoPage } from './PhotoPage';

type GalleryPage =
  | { kind: 'photo'; fileName: string }
  | { kind: 'demo'; assets: (typeof DEMO_ASSETS)[string] }
  | { kind: 'drawing'; url: string; pose: 'start' | 'finish' };

function listGalleryPages({ photoFileName, slug, imageUrls }: Exercise): GalleryPage[] {
  const pages: GalleryPage[] = [];
  const assets = slug === null ? undefined : DEMO_ASSETS[slug];
  if (photoFileName !== null) pages.push({ kind: 'photo', fileName: photoFileName });
  if (assets) pages.push({ kind: 'demo', assets });
  imageUrls.forEach((url, index) =>
    pages.push({ kind: 'drawing', url, pose: index === 0 ? 'start' : 'finish' }),
  );
  return pages;
}

type GalleryProps = { exercise: Exercise };

/** The exercise's photo or demo, followed by its remote drawings. */
export function Gallery({ exercise }: GalleryProps) {
  const pages = listGalleryPages(exercise);
  if (pages.length === 0) return <NoPhotoCard exercise={exercise} />;

  function renderPage(page: GalleryPage, isCurrent: boolean) {
    switch (page.kind) {
      case 'photo':
        return <PhotoPage exerciseName={exercise.name} fileName={page.fileName} />;
      case 'demo':
        return <DemoPage exerciseName={exercise.name} assets={page.assets} isCurrent={isCurrent} />;
      case 'drawing':
        return (
          <DrawingPage
            exerciseName={exercise.name}
            url={page.url}
            pose={page.pose}
            isCurrent={isCurrent}
          />
        );
    }
  }

  return (
    <Card className="p-0">
      <Pager pages={pages} renderPage={renderPage} />
    </Card>
  );
}
