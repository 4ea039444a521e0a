import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/**
 * The sum of a breed's rows is its number of search documents. A trigger keeps one row for each breed,
 * and adds another instead of waiting when a concurrent transaction has locked it.
 */
@Entity('breed_counts')
export class BreedCount {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  breed: string;

  @Column('integer')
  chickenCount: number;
}
