import { Controller } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Serves('listMembers')
  list(@Input() { caller, query }: Asked<'listMembers'>) {
    return this.members.list(caller, query);
  }

  @Serves('getMember')
  get(@Input() { caller, params }: Asked<'getMember'>) {
    return this.members.get(caller, params.id);
  }

  @Serves('updateMember')
  update(@Input() { caller, params, body }: Asked<'updateMember'>) {
    return this.members.update(caller, params.id, body);
  }

  @Serves('updateProfile')
  updateProfile(@Input() { caller, body }: Asked<'updateProfile'>) {
    return this.members.updateProfile(caller, body);
  }

  @Serves('ping')
  ping(@Input() { caller, params, body }: Asked<'ping'>) {
    return this.members.ping(caller, params.id, body);
  }
}
