import { Module } from '@nestjs/common';
import { CurrentMap } from './current-map';
import { StreetMapController } from './street-map/street-map.controller';
import { StreetMapService } from './street-map/street-map.service';

@Module({
  controllers: [StreetMapController],
  providers: [StreetMapService, CurrentMap],
  exports: [CurrentMap],
})
export class MapsModule {}
