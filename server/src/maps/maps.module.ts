import { Module } from '@nestjs/common';
import { Geocoder } from './addresses/geocoder';
import { CurrentMap } from './current-map';
import { MapsController } from './maps.controller';
import { OrderRoutesService } from './order-routes.service';
import { Roads } from './roads/roads';
import { StreetMapController } from './street-map/street-map.controller';
import { StreetMapService } from './street-map/street-map.service';

@Module({
  controllers: [MapsController, StreetMapController],
  providers: [CurrentMap, Geocoder, OrderRoutesService, Roads, StreetMapService],
  exports: [Geocoder, Roads],
})
export class MapsModule {}
