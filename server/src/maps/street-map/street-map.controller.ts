import { Controller, Res, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Input, Serves, type Asked } from '../../http/serves';
import { StreetMapService } from './street-map.service';

const STORED_TILE_HEADERS = {
  'Content-Encoding': 'gzip',
  'Cache-Control': 'public, max-age=31536000, immutable',
};

@Controller()
export class StreetMapController {
  constructor(private readonly streetMap: StreetMapService) {}

  @Serves('getStreetMap')
  source(@Input() { caller }: Asked<'getStreetMap'>) {
    return this.streetMap.source(caller);
  }

  @Serves('getMapTile')
  async tile(
    @Input() { params }: Asked<'getMapTile'>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const stored = await this.streetMap.tile(params.version, params);
    if (stored) void reply.headers(STORED_TILE_HEADERS);
    const bytes = stored ?? Buffer.alloc(0);
    return new StreamableFile(bytes, {
      type: 'application/vnd.mapbox-vector-tile',
      length: bytes.length,
    });
  }
}
