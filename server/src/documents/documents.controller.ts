import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { DocumentsService } from './documents.service';

@Controller()
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Serves('addDocument')
  add(@Input() { caller, params, body }: Asked<'addDocument'>) {
    return this.documents.add(caller, params.id, body);
  }

  @Serves('deleteDocument')
  delete(@Input() { caller, params }: Asked<'deleteDocument'>) {
    return this.documents.delete(caller, params.id);
  }
}
