import { useEffect, useState } from 'react';
import { useAppContext } from '@/hooks/useAppContext';

type RemoteImage = { status: 'pending' } | { status: 'loaded'; uri: string } | { status: 'failed' };

/** Loads `url` through the image cache. It makes no request while `isEnabled` is false. */
export function useRemoteImage(url: string, isEnabled: boolean) {
  const { services } = useAppContext();
  const [image, setImage] = useState<RemoteImage>({ status: 'pending' });
  const shouldLoad = isEnabled && image.status === 'pending';

  useEffect(() => {
    if (!shouldLoad) return;
    services.imageCache.loadImage(url).then(
      (uri) => setImage({ status: 'loaded', uri }),
      (error: unknown) => {
        services.logError(error);
        setImage({ status: 'failed' });
      },
    );
  }, [services, url, shouldLoad]);

  return { image, retryLoad: () => setImage({ status: 'pending' }) };
}
