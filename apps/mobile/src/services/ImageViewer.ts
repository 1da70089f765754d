import type { ComponentType } from 'react';

export type ImageViewer = ComponentType;
