import { registerRootComponent } from 'expo';
import { Root } from './Root';
import { provideDevice } from './services/device';

provideDevice({});
registerRootComponent(Root);
