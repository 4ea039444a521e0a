import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact, uniq } from 'es-toolkit';
import { EntityManager } from 'typeorm';
import { BREEDS } from '../catalog/breeds.js';
import { PROVINCES } from '../catalog/provinces.js';

/** A normalized word of a query, with the codes of the catalog entries that it matches. */
export interface SearchTerm {
  word: string;
  codes: Record<'breed' | 'province', string[]>;
}

interface CatalogEntry {
  code: string;
  nameTh: string;
  nameEn: string;
  aliases: string[];
}

interface CatalogName {
  code: string;
  text: string;
  isAlias: boolean;
}

/** Thai writes a category before a name, without a space: chicken or breed, province, and color. */
const CATEGORY_PREFIXES = {
  breed: /^(ไก่|สายพันธุ์|พันธุ์)+/,
  province: /^(จังหวัด|จ\.)/,
  // With a tone mark, it is another word.
  color: /^สี(?![\u0e48-\u0e4b])/,
};

function isCategoryWord(word: string): boolean {
  return Object.values(CATEGORY_PREFIXES).some((prefix) => word.replace(prefix, '') === '');
}

function removePrefix(word: string, prefix: RegExp): string {
  return word.replace(prefix, '') || word;
}

/** Removes `prefix` only if no name contains the whole word: "ไก่ดำ" must not match every breed with "ดำ". */
function findCodes(names: CatalogName[], word: string, prefix: RegExp): string[] {
  const substring = names.some(({ text }) => text.includes(word)) ? word : removePrefix(word, prefix);
  return uniq(names.filter(({ text }) => text.includes(substring)).map(({ code }) => code));
}

/** PostgreSQL normalizes all text here, because `normalize_search_text` is the only copy of the rules. */
@Injectable()
export class SearchTermsService implements OnModuleInit {
  private breedNames: CatalogName[];
  private provinceNames: CatalogName[];

  constructor(private readonly manager: EntityManager) {}

  async onModuleInit(): Promise<void> {
    this.breedNames = await this.normalizeCatalog(BREEDS);
    this.provinceNames = await this.normalizeCatalog(PROVINCES);
  }

  async parseQuery(query: string | undefined): Promise<SearchTerm[]> {
    if (!query) return [];
    const rows = await this.manager.query<{ word: string }[]>(
      'SELECT DISTINCT normalize_search_text(word) AS word FROM unnest($1::text[]) word',
      [query.split(/\s+/)],
    );
    const words = compact(rows.map(({ word }) => word));
    const specificWords = words.filter((word) => !isCategoryWord(word));
    return (specificWords.length > 0 ? specificWords : words).map((word) => this.buildTerm(word));
  }

  private buildTerm(word: string): SearchTerm {
    // Some breed aliases contain their province of origin. Without this exception, "ประดู่ เชียงใหม่" would
    // match that breed in every province.
    const isProvinceName = this.provinceNames.some(({ text }) => text === word);
    const breedNames = isProvinceName ? this.breedNames.filter(({ isAlias }) => !isAlias) : this.breedNames;
    return {
      word: removePrefix(word, CATEGORY_PREFIXES.color),
      codes: {
        breed: findCodes(breedNames, word, CATEGORY_PREFIXES.breed),
        province: findCodes(this.provinceNames, word, CATEGORY_PREFIXES.province),
      },
    };
  }

  private normalizeCatalog(entries: CatalogEntry[]): Promise<CatalogName[]> {
    const names = entries.flatMap(({ code, nameTh, nameEn, aliases }) => [
      ...[nameTh, nameEn].map((text) => ({ code, text, isAlias: false })),
      ...aliases.map((text) => ({ code, text, isAlias: true })),
    ]);
    return this.manager.query(
      `SELECT code, normalize_search_text(text) AS text, "isAlias"
       FROM json_to_recordset($1) AS (code text, text text, "isAlias" boolean)`,
      [JSON.stringify(names)],
    );
  }
}
