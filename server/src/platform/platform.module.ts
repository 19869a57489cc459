import { Global, Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { Disk } from 'flydrive';
import { Database } from '../database/database';
import { HealthController } from './health.controller';
import { RateLimits } from './rate-limits';
import { APP_SETTINGS, Clock, Mailer, SmsSender, type Surroundings } from './surroundings';
import { Sweeps } from './sweeps';

@Global()
@Module({ controllers: [HealthController] })
export class PlatformModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static within(surroundings: Surroundings, database: Database): DynamicModule {
    const providers = [
      { provide: Database, useValue: database },
      { provide: APP_SETTINGS, useValue: surroundings.settings },
      { provide: Clock, useValue: surroundings.clock },
      { provide: Mailer, useValue: surroundings.mailer },
      { provide: SmsSender, useValue: surroundings.sms },
      { provide: Disk, useValue: surroundings.storage },
      RateLimits,
      Sweeps,
    ];
    return { module: PlatformModule, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
