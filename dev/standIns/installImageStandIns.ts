import type { FakeServices } from '../conditions/Conditions';
import { BrowserImageViewer } from './BrowserImageViewer';
import { ignoreBodyMapWarnings } from './ignoreBodyMapWarnings';

/** A figure with a barbell overhead, white on transparent like the remote drawings. */
const SAMPLE_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"
  viewBox="0 0 512 512" fill="none" stroke="white" stroke-width="10" stroke-linecap="round"
  stroke-linejoin="round">
  <path d="M60 80h30M120 80h272M422 80h30"/>
  <rect x="90" y="30" width="30" height="100" rx="8"/>
  <rect x="392" y="30" width="30" height="100" rx="8"/>
  <circle cx="256" cy="145" r="28"/>
  <path d="M176 80l6 66 34 48h80l34-48 6-66M216 194l14 112h52l14-112"/>
  <path d="M230 306l-16 86-4 86h-24M282 306l16 86 4 86h24"/>
  <text x="330" y="400" fill="white" stroke="none" font-family="sans-serif" font-size="44">Sample</text>
</svg>`;

/** Serves one sample drawing for every remote image, so that the preview makes no outside request. */
export function installImageStandIns(services: FakeServices): void {
  services.imageCache.imageUri = `data:image/svg+xml;base64,${btoa(SAMPLE_DRAWING)}`;
  services.ImageViewer = BrowserImageViewer;
  ignoreBodyMapWarnings();
}
