import type { ComponentType, ReactNode } from 'react';

/** The id of a bundled asset, or the URI of a local file. */
export type ImageSource = number | { uri: string };

export type ImageViewerProps = {
  sources: ImageSource[];
  backgroundColor: string;
  /** Renders the bar over the image at `imageIndex`. It must contain a close button. */
  renderHeader: (imageIndex: number) => ReactNode;
  onClose: () => void;
};

/** A full-screen pager of zoomable images. It is open while it is mounted. */
export type ImageViewer = ComponentType<ImageViewerProps>;
