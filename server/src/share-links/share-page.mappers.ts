import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { BREEDS } from '../catalog/breeds.js';
import { PROVINCES } from '../catalog/provinces.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import { getBangkokToday } from '../common/bangkok-time.js';
import type { MediaDto } from '../media/media.schemas.js';
import type { Language } from '../users/user.entity.js';
import { PREVIEW_SIZE } from './preview-image.js';
import { SHARE_PAGE_TEXTS } from './share-page-texts.js';

/** The values that the page template shows of a chicken, in one language. */
export interface SharedChickenView extends ChickenDto {
  pageUrl: string;
  preview: { url: string; width: number; height: number };
  slides: (MediaDto & { isVideo: boolean; counter: string })[];
  labels: Record<'breed' | 'province' | 'sex' | 'age' | 'weight', string> & { flockStatus: string | null };
}

function getCatalogName(entries: typeof BREEDS | typeof PROVINCES, code: string, language: Language): string {
  return entries.find((entry) => entry.code === code)?.[language === 'th' ? 'nameTh' : 'nameEn'] ?? code;
}

function formatAge(hatchDate: string, language: Language): string {
  const { yearUnit, monthUnit, underOneMonth } = SHARE_PAGE_TEXTS[language];
  const ageMonths = dayjs.utc(getBangkokToday()).diff(dayjs.utc(hatchDate), 'month');
  const years = Math.floor(ageMonths / 12);
  const months = ageMonths % 12;
  return (
    compact([years && `${years} ${yearUnit}`, months && `${months} ${monthUnit}`]).join(' ') || underOneMonth
  );
}

export function toSharedChickenView(
  chicken: ChickenDto,
  pageUrl: string,
  language: Language,
): SharedChickenView {
  const texts = SHARE_PAGE_TEXTS[language];
  return {
    ...chicken,
    pageUrl,
    // LINE and Facebook cache an image by its URL, so the URL changes with the cover photo.
    preview: { url: `${pageUrl}/preview.jpg?${chicken.media[0]?.id}`, ...PREVIEW_SIZE },
    slides: chicken.media.map((media, index) => ({
      ...media,
      isVideo: media.kind === 'video',
      counter: `${index + 1} / ${chicken.media.length}`,
    })),
    labels: {
      breed: chicken.breedOther ?? getCatalogName(BREEDS, chicken.breed, language),
      province: getCatalogName(PROVINCES, chicken.province, language),
      sex: texts.sexes[chicken.sex],
      age: formatAge(chicken.hatchDate, language),
      weight: `${chicken.weightKg} ${texts.kilogramUnit}`,
      flockStatus: chicken.flockStatus === 'in_flock' ? null : texts.flockStatuses[chicken.flockStatus],
    },
  };
}
