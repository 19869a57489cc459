import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { DONE, Serves } from '../http/serves';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Serves('getHealth')
  check() {
    // Unlike a read, a write waits for the answer to its commit.
    return this.database.write(() => Promise.resolve(DONE));
  }
}
