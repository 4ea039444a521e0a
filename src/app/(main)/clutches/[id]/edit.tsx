export { EditClutchScreen as default } from '@/components/clutches/EditClutchScreen';
