export { EditChickenScreen as default } from '@/components/editor/EditChickenScreen';
