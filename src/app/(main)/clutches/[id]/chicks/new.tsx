export { AddChicksScreen as default } from '@/components/chicks/AddChicksScreen';
