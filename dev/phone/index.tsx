import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { provideDevice } from '@/services/device';
import { TestLogins } from './TestLogins';

provideDevice({ SignInAside: TestLogins });
registerRootComponent(Root);
