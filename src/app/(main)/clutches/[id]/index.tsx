export { ClutchDetailScreen as default } from '@/components/clutches/ClutchDetailScreen';
