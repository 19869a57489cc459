import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { Audience } from './audience';
import { ChangeRelay } from './change-relay';
import { LiveGateway } from './live.gateway';

@Module({ imports: [AccountsModule], providers: [Audience, ChangeRelay, LiveGateway] })
export class LiveModule {}
