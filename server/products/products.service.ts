import {Injectable, type OnModuleInit} from '@nestjs/common';
import {
  createProduct,
  type Product,
  type ProductRegistration,
} from '@tailspan/core/products/product';
import {DataSource} from 'typeorm';
import {indexById} from '../database/indexById';
import {lockUser, recordChange} from '../sync/changeLog';
import {SyncService} from '../sync/sync.service';
import {ProductEntity} from './product.entity';

const toProduct = (row: ProductEntity): Product => ({
  id: row.id,
  type: row.type,
  model: row.model,
  serial: row.serial,
  knownSizeMm: row.knownSizeMm,
  registeredAt: row.registeredAt.toISOString(),
});

@Injectable()
export class ProductsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.sync.registerLoader('product', async userId =>
      indexById(await this.listProducts(userId)),
    );
  }

  async listProducts(userId: string): Promise<Product[]> {
    const rows = await this.dataSource.manager.find(ProductEntity, {
      where: {userId, isRemoved: false},
      order: {registeredAt: 'ASC'},
    });
    return rows.map(toProduct);
  }

  /** Accepts a serial twice, since two offline phones can each register it and capture under their own id. */
  registerProduct(
    userId: string,
    {id, serial}: ProductRegistration,
  ): Promise<Product> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const existing = await manager.findOneBy(ProductEntity, {userId, id});
      if (existing) {
        return toProduct(existing);
      }
      const product = createProduct(id, serial, new Date().toISOString());
      await manager.insert(ProductEntity, {...product, userId});
      await recordChange(manager, userId, 'product', id);
      return product;
    });
  }

  removeProduct(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      const {affected} = await manager.update(
        ProductEntity,
        {userId, id},
        {isRemoved: true},
      );
      if (affected) {
        await recordChange(manager, userId, 'product', id);
      }
    });
  }
}
