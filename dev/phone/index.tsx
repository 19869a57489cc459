import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { provideDevice } from '@/services/device';
import { takeReading } from '@/services/tracking/tracking';
import { inAppNotifier } from './in-app-notifier';
import { simulatedLocation } from './simulated-location';
import { TestLogins } from './TestLogins';

provideDevice({
  crashes: { report: (error) => console.error('Crash report:', error) },
  location: simulatedLocation(takeReading),
  notifier: inAppNotifier,
  SignInAside: TestLogins,
});
registerRootComponent(Root);
