import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR } from '@nestjs/core';
import { AccountsModule } from './accounts/accounts.module';
import { AlertsModule } from './alerts/alerts.module';
import { BooksModule } from './books/books.module';
import { CashModule } from './cash/cash.module';
import { CompaniesModule } from './companies/companies.module';
import { CustomersModule } from './customers/customers.module';
import type { Database } from './database/database';
import { DeparturesModule } from './departures/departures.module';
import { DocumentsModule } from './documents/documents.module';
import { CallInterceptor } from './http/call.interceptor';
import { Idempotency } from './http/idempotency';
import { RefusalFilter } from './http/refusal.filter';
import { LedgerModule } from './ledger/ledger.module';
import { LiveModule } from './live/live.module';
import { MapsModule } from './maps/maps.module';
import { MediaModule } from './media/media.module';
import { MembersModule } from './members/members.module';
import { OrdersModule } from './orders/orders.module';
import { OverviewModule } from './overview/overview.module';
import { PlatformModule } from './platform/platform.module';
import type { Surroundings } from './platform/surroundings';
import { ReportsModule } from './reports/reports.module';
import { RunsModule } from './runs/runs.module';
import { ShiftsModule } from './shifts/shifts.module';
import { VehiclesModule } from './vehicles/vehicles.module';

@Module({
  imports: [
    AccountsModule,
    AlertsModule,
    BooksModule,
    CashModule,
    CompaniesModule,
    CustomersModule,
    DeparturesModule,
    DocumentsModule,
    LedgerModule,
    LiveModule,
    MapsModule,
    MediaModule,
    MembersModule,
    OrdersModule,
    OverviewModule,
    ReportsModule,
    RunsModule,
    ShiftsModule,
    VehiclesModule,
  ],
  providers: [
    Idempotency,
    { provide: APP_INTERCEPTOR, useClass: CallInterceptor },
    { provide: APP_FILTER, useClass: RefusalFilter },
  ],
})
export class AppModule {
  static within(surroundings: Surroundings, database: Database): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.within(surroundings, database)] };
  }
}
