import { Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { Sessions } from './sessions';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [AccountsController],
  providers: [AccountsService, Sessions, SignInService],
  exports: [Sessions],
})
export class AccountsModule {}
