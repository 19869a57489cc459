import { registerRootComponent } from 'expo';
import { Root } from './Root';
import { keepAppSaved } from './services/app-shell';
import { provideDevice } from './services/device';
import { createCrashReporter } from './services/phone/crashes';
import { locationSource } from './services/phone/location';
import { createNotifier } from './services/phone/notifier';
import { takeReading } from './services/tracking/tracking';

provideDevice({
  crashes: createCrashReporter(),
  location: locationSource(takeReading),
  notifier: createNotifier(),
});
keepAppSaved();
registerRootComponent(Root);
