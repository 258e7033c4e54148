import {Controller, Delete, Get, HttpCode, Patch, Res} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type Account,
  type AccountEdit,
  accountEditSchema,
} from '@tailspan/core/accounts/account';
import type {Response} from 'express';
import {CurrentUserId} from '../auth/auth.decorators';
import {ValidBody} from '../http/input.decorators';
import {type Language, RequestLanguage} from '../http/language.decorator';
import {AccountsService} from './accounts.service';
import {AccountDeletionService} from './deletion/accountDeletion.service';
import {AccountExportService} from './export/accountExport.service';
import {sendExport} from './export/sendExport';

@Controller('account')
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly accountExport: AccountExportService,
    private readonly accountDeletion: AccountDeletionService,
  ) {}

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

  @Get('export')
  @ApiOperation({summary: 'Stream the catches, trips and pictures as a ZIP'})
  async exportAccount(
    @CurrentUserId() userId: string,
    @Res() response: Response,
  ): Promise<void> {
    await sendExport(response, await this.accountExport.openSource(userId));
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({summary: 'Delete the account and all of its data'})
  deleteAccount(
    @CurrentUserId() userId: string,
    @RequestLanguage() language: Language,
  ): Promise<void> {
    return this.accountDeletion.deleteAccount(userId, language);
  }
}
