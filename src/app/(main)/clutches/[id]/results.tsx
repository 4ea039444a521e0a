export { ClutchResultsScreen as default } from '@/components/clutches/ClutchResultsScreen';
