import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { DONE, Serves } from '../http/serves';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Serves('getHealth')
  check() {
    return this.database.read(() => Promise.resolve(DONE));
  }
}
