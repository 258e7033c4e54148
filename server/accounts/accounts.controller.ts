import {Controller, Get, Patch} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type Account,
  type AccountEdit,
  accountEditSchema,
} from '@tailspan/core/accounts/account';
import {CurrentUserId} from '../auth/auth.decorators';
import {ValidBody} from '../http/input.decorators';
import {AccountsService} from './accounts.service';

@Controller('account')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @ApiOperation({summary: 'Get the signed-in account'})
  getAccount(@CurrentUserId() userId: string): Promise<Account> {
    return this.accounts.getAccount(userId);
  }

  @Patch()
  @ApiOperation({summary: 'Change the display name or the units'})
  editAccount(
    @CurrentUserId() userId: string,
    @ValidBody(accountEditSchema) edit: AccountEdit,
  ): Promise<Account> {
    return this.accounts.editAccount(userId, edit);
  }
}
