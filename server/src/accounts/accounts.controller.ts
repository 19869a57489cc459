import { Controller } from '@nestjs/common';
import { DONE, Input, Serves, type Asked } from '../http/serves';
import { AccountsService } from './accounts.service';
import { Sessions } from './sessions';
import { SignInService } from './sign-in.service';

@Controller()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly signIns: SignInService,
    private readonly sessions: Sessions,
  ) {}

  @Serves('getSignInOptions')
  options() {
    return this.signIns.options;
  }

  @Serves('requestCode')
  async requestCode(@Input() { request, body }: Asked<'requestCode'>) {
    await this.signIns.sendCode(body.identity, {
      address: request.ip,
      language: request.headers['accept-language'],
    });
    return DONE;
  }

  @Serves('signIn')
  signIn(@Input() { body }: Asked<'signIn'>) {
    return this.signIns.signIn(body);
  }

  @Serves('signOut')
  async signOut(@Input() { account }: Asked<'signOut'>) {
    await this.sessions.end(account);
    return DONE;
  }

  @Serves('getMe')
  me(@Input() { account }: Asked<'getMe'>) {
    return this.accounts.describe(account);
  }
}
