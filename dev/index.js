import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { listenForCommands } from './previewCommands';
import { retargetPointerUps } from './retargetPointerUps';

const services = createPreviewServices();

function PreviewApp() {
  return <App services={services} />;
}

listenForCommands(services);
retargetPointerUps();
AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
