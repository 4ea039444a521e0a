import type { LucideIcon } from 'lucide-react-native';
import Egg from 'lucide-react-native/icons/egg';
import Palette from 'lucide-react-native/icons/palette';
import Weight from 'lucide-react-native/icons/weight';
import type { Chicken } from '@/types/api';
import { formatAge, formatWeight } from '@/utils/chicken-format';

interface Trait {
  name: 'age' | 'weight' | 'color';
  icon: LucideIcon;
  text: string;
}

export function getTraits(chicken: Chicken): Trait[] {
  return [
    { name: 'age', icon: Egg, text: formatAge(chicken.hatchDate) },
    { name: 'weight', icon: Weight, text: formatWeight(chicken.weightKg) },
    { name: 'color', icon: Palette, text: chicken.color },
  ];
}
