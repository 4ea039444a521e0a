export { NewClutchScreen as default } from '@/components/clutches/NewClutchScreen';
