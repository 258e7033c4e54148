import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module';
import {ProductsModule} from '../products/products.module';
import {SmsModule} from '../sms/sms.module';
import {AccountsController} from './accounts.controller';
import {AccountsService} from './accounts.service';
import {AccountDeletionService} from './deletion/accountDeletion.service';
import {AccountExportService} from './export/accountExport.service';
import {NoticeSenderService} from './notices/noticeSender.service';
import {EmailMethodController} from './sign-in-methods/emailMethod.controller';
import {EmailMethodService} from './sign-in-methods/emailMethod.service';
import {PhoneCodesService} from './sign-in-methods/phoneCodes.service';
import {PhoneMethodController} from './sign-in-methods/phoneMethod.controller';
import {PhoneMethodService} from './sign-in-methods/phoneMethod.service';

@Module({
  imports: [AuthModule, ProductsModule, SmsModule],
  controllers: [
    AccountsController,
    EmailMethodController,
    PhoneMethodController,
  ],
  providers: [
    AccountDeletionService,
    AccountExportService,
    AccountsService,
    EmailMethodService,
    NoticeSenderService,
    PhoneCodesService,
    PhoneMethodService,
  ],
})
export class AccountsModule {}
