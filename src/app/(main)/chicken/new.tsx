export { NewChickenScreen as default } from '@/components/editor/NewChickenScreen';
