import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewServices } from './preview/createPreviewServices';

async function startPreview() {
  const services = await createPreviewServices();
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}

void startPreview();
