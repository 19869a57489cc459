import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { MediaService } from './media.service';

@Controller()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Serves('uploadMedia')
  upload(@Input() { caller, file, query }: Asked<'uploadMedia'>) {
    return this.media.upload(caller, file, query.kind);
  }

  @Serves('getMedia')
  download(@Input() { caller, params, query }: Asked<'getMedia'>) {
    return this.media.download(caller, params.fileKey, query.size);
  }
}
