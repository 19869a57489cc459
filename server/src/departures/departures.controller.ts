import { Controller } from '@nestjs/common';
import { DONE, Input, Serves, type Asked } from '../http/serves';
import { ErasureService } from './erasure.service';
import { LeavingService } from './leaving.service';

@Controller()
export class DeparturesController {
  constructor(
    private readonly leaving: LeavingService,
    private readonly erasure: ErasureService,
  ) {}

  @Serves('leaveCompany')
  async leave(@Input() { caller }: Asked<'leaveCompany'>) {
    await this.leaving.leave(caller);
    return DONE;
  }

  @Serves('removeMember')
  remove(@Input() { caller, params }: Asked<'removeMember'>) {
    return this.leaving.remove(caller, params.id);
  }

  @Serves('deleteAccount')
  async deleteAccount(@Input() { account }: Asked<'deleteAccount'>) {
    await this.erasure.deleteAccount(account);
    return DONE;
  }

  @Serves('closeCompany')
  async closeCompany(@Input() { caller, body }: Asked<'closeCompany'>) {
    await this.erasure.closeCompany(caller, body.name);
    return DONE;
  }
}
