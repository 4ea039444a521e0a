import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { CreatedAtColumn } from '../database/column.decorators.js';
import { User } from '../users/user.entity.js';

@Entity('favorites')
@Index(['userId', 'createdAt', 'chickenId'])
export class Favorite {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User)
  userId: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chicken, { onDelete: 'CASCADE' })
  chickenId: string;

  @CreatedAtColumn()
  createdAt: Date;
}
