import {Controller, Get, Put} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type ConsentChoice,
  consentChoiceSchema,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import {CurrentUserId} from '../../auth/auth.decorators';
import {ValidBody} from '../../http/input.decorators';
import {ConsentService} from './consent.service';

@Controller('consent')
export class ConsentController {
  constructor(private readonly consents: ConsentService) {}

  @Get()
  @ApiOperation({summary: 'Get the consent to science sharing'})
  getConsent(@CurrentUserId() userId: string): Promise<ScienceConsent> {
    return this.consents.getConsent(userId);
  }

  @Put()
  @ApiOperation({summary: 'Grant or withdraw consent to science sharing'})
  setConsent(
    @CurrentUserId() userId: string,
    @ValidBody(consentChoiceSchema) choice: ConsentChoice,
  ): Promise<ScienceConsent> {
    return this.consents.setConsent(userId, choice);
  }
}
