import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  StreamableFile,
} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';
import {
  type BarPdfQuery,
  barPdfQuerySchema,
  type Product,
  type ProductRegistration,
  productRegistrationSchema,
} from '@tailspan/core/products/product';
import {CurrentUserId, Public} from '../auth/auth.decorators';
import {IdParam, ValidBody, ValidQuery} from '../http/input.decorators';
import {type Language, RequestLanguage} from '../http/language.decorator';
import {ClientAddress} from '../rate-limits/clientAddress.decorator';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {createBarPdf} from './barPdf';
import {ProductsService} from './products.service';

const PDFS_PER_CALLER: RateLimit = {
  name: 'bar-pdf',
  maxCount: 60,
  windowSeconds: 60,
};

@Controller('products')
export class ProductsController {
  constructor(
    private readonly products: ProductsService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  @Get()
  @ApiOperation({summary: 'List the registered markers'})
  listProducts(@CurrentUserId() userId: string): Promise<Product[]> {
    return this.products.listProducts(userId);
  }

  @Post()
  @ApiOperation({summary: 'Register a marker by its serial'})
  registerProduct(
    @CurrentUserId() userId: string,
    @ValidBody(productRegistrationSchema) registration: ProductRegistration,
  ): Promise<Product> {
    return this.products.registerProduct(userId, registration);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({summary: 'Remove a marker; its catches are kept'})
  removeProduct(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
  ): Promise<void> {
    return this.products.removeProduct(userId, id);
  }

  @Public()
  @Get('bar.pdf')
  @ApiOperation({summary: 'Get the printable bar'})
  async getBarPdf(
    @ValidQuery(barPdfQuerySchema) {serial}: BarPdfQuery,
    @ClientAddress() clientAddress: string,
    @RequestLanguage() language: Language,
  ): Promise<StreamableFile> {
    await this.rateLimiter.consume(PDFS_PER_CALLER, clientAddress);
    return new StreamableFile(await createBarPdf(serial, language), {
      type: 'application/pdf',
      disposition: 'inline; filename="tailspan-bar.pdf"',
    });
  }
}
