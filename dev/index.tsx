import { AppRegistry } from 'react-native';

import { createPreviewServices } from './createPreviewServices';
import { App } from '../src/app/App';

const APP_KEY = 'Preview';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  AppRegistry.registerComponent(APP_KEY, () => App);
  AppRegistry.runApplication(APP_KEY, {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
}

void startPreview();
