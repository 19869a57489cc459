import { Module } from '@nestjs/common';
import { CurrentMap } from './current-map';

@Module({
  providers: [CurrentMap],
  exports: [CurrentMap],
})
export class MapsModule {}
