import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewServices } from './preview/createPreviewServices';
import { enableScopedThemes } from './preview/enableScopedThemes';
import { lockClippedViews } from './preview/lockClippedViews';

async function startPreview() {
  enableScopedThemes();
  lockClippedViews();
  const services = await createPreviewServices();
  // The launch benchmark starts at this mark.
  performance.mark('app-mount');
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}

void startPreview();
