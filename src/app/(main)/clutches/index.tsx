export { ClutchesScreen as default } from '@/components/clutches/ClutchesScreen';
